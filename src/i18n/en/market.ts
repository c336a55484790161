export const market = {
  errors: {},
} as const;
