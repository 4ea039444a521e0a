export const COMMON_ERRORS = {
  validation_failed: 400,
  bad_request: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
