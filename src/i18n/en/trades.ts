export const trades = {
  errors: {},
} as const;
