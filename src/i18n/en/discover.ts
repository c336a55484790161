export const discover = {
  errors: {},
} as const;
