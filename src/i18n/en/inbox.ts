export const inbox = {
  errors: {},
} as const;
