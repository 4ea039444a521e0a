export const MATCH_ERRORS = {
  chat_read_only: 409,
} as const;
