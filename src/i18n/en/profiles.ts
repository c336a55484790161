export const profiles = {
  errors: {},
} as const;
