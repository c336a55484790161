import type { Schemas } from '@/core/types';

const TARGET_ROUTES = ['post', 'order', 'trade'];

/** Returns the screen that `entry` opens, or null if it has none. */
export function getTargetPath(entry: Schemas['Notification']): string | null {
  if (entry.kind === 'follow') return entry.actor && `/user/${entry.actor.handle}`;
  const route = TARGET_ROUTES.find((name) => entry.kind.startsWith(`${name}_`));
  return route && entry.target_id ? `/${route}/${entry.target_id}` : null;
}
