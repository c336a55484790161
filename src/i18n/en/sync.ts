export const sync = {
  errors: {},
} as const;
