export const scan = {
  errors: {},
} as const;
