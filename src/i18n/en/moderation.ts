export const moderation = {
  errors: {},
} as const;
