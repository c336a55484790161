export const catalog = {
  errors: {},
} as const;
