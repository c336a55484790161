import { z } from 'zod';

import { GENRES } from '@/core/genres';
import type { Account } from '@/core/types';
import { i18n } from '@/i18n';

export const MIN_GENRE_COUNT = 3;
export const MAX_BIO_LENGTH = 300;

export const handleSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9_]*$/, { error: () => i18n.t('account.handle.invalidCharacters') })
  .min(3, { error: () => i18n.t('account.handle.tooShort') })
  .max(20, { error: () => i18n.t('account.handle.tooLong') });

export const identitySchema = z.object({
  handle: handleSchema,
  /** The account's avatar URL, or the local URI of a newly picked photo. */
  avatarUri: z.string().nullable(),
});

export const profileSchema = identitySchema.extend({
  bio: z.string().trim().max(MAX_BIO_LENGTH),
  genres: z.array(z.enum(GENRES)).min(MIN_GENRE_COUNT, {
    error: () => i18n.t('account.genres.tooFew', { count: MIN_GENRE_COUNT }),
  }),
});

export type IdentityValues = z.infer<typeof identitySchema>;
export type ProfileValues = z.infer<typeof profileSchema>;

export function getIdentityValues(account: Account): IdentityValues {
  return { handle: account.handle ?? '', avatarUri: account.avatar_url };
}
