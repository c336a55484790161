export const orders = {
  errors: {},
} as const;
