export const listening = {
  errors: {},
} as const;
