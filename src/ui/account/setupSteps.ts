import type { Account } from '@/core/types';
import { MIN_GENRE_COUNT } from '@/ui/account/profileForm';

export const SETUP_STEPS = ['handle', 'genres', 'discogs', 'finish'] as const;

/**
 * Returns the index in SETUP_STEPS to show: `storedIndex`, but never past a step that `account`
 * still needs. Without one, as on another phone, Setup resumes after the last saved step.
 */
export function getSetupStepIndex(account: Account, storedIndex: number | null): number {
  if (!account.handle) return SETUP_STEPS.indexOf('handle');
  if (account.genres.length >= MIN_GENRE_COUNT)
    return storedIndex ?? SETUP_STEPS.indexOf('discogs');
  return Math.min(storedIndex ?? Infinity, SETUP_STEPS.indexOf('genres'));
}
