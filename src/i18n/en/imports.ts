export const imports = {
  errors: {},
} as const;
