import { z } from 'zod';

import { i18n } from '@/i18n';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

const invalidEmail = { error: () => i18n.t('account.email.invalid') };

/** Catches slips only. The server decides which addresses are valid. */
export const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, invalidEmail)
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, invalidEmail),
});

/** Returns the code in the field's `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
