import { router } from 'expo-router';

import type { CollectionRecord } from '@/core/types';

/** Returns undefined for a deleted record, which stays in recaps but has no screen. */
export function createOpenRecordHandler({
  id,
  deleted,
}: CollectionRecord): (() => void) | undefined {
  return deleted ? undefined : () => router.push(`/record/${id}`);
}
