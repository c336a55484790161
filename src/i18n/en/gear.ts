export const gear = {
  errors: {},
} as const;
