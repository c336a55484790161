export const collection = {
  errors: {},
} as const;
