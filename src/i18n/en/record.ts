export const record = {
  errors: {},
} as const;
