export const recaps = {
  errors: {},
} as const;
