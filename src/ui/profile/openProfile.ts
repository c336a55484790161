import { router } from 'expo-router';

import type { Schemas } from '@/core/types';

/** The id lets the user report a collector whose profile a block hides. */
export function openProfile({ id, handle }: Pick<Schemas['UserSummary'], 'id' | 'handle'>): void {
  router.push({ pathname: '/user/[handle]', params: { handle, userId: id } });
}
