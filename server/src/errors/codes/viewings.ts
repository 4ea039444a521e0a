export const VIEWING_ERRORS = {
  viewing_too_soon: 400,
  viewing_too_far: 400,
  map_url_not_allowed: 400,
  viewing_own_proposal: 403,
  viewing_expired: 409,
  viewing_already_started: 409,
  viewing_already_accepted: 409,
  viewing_already_declined: 409,
  viewing_already_cancelled: 409,
  viewing_already_superseded: 409,
} as const;
