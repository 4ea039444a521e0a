export const ACCOUNT_ERRORS = {
  identifier_invalid: 400,
  phone_not_thai_mobile: 400,
  sms_unavailable: 400,
  code_invalid: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  refresh_token_invalid: 401,
  profile_required: 403,
  account_suspended: 403,
  identifier_suspended: 403,
  identifier_taken: 409,
  code_delivery_failed: 502,
} as const;
