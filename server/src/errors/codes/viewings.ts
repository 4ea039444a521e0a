export const VIEWING_ERRORS = {
  viewing_too_soon: 400,
  viewing_too_far: 400,
} as const;
