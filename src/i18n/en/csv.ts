export const csv = {
  errors: {},
} as const;
