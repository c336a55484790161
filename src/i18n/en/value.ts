export const value = {
  errors: {},
} as const;
