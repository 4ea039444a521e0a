export const CHICKEN_ERRORS = {
  hatch_date_in_future: 400,
  photo_required: 400,
  media_unavailable: 400,
  media_unsupported: 400,
  video_too_long: 400,
  chicken_limit_reached: 409,
  photo_too_large: 413,
  video_too_large: 413,
} as const;
