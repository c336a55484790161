/** Builders of profile and inbox rows with plausible defaults. */
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/core/types';

const THEO: Schemas['ProfileUser'] = {
  id: '00000000-0000-4000-8000-000000000002',
  handle: 'theo_digs',
  avatar_url: null,
  bio: '',
  genres: ['Jazz', 'Reggae', 'Funk / Soul'],
  created_at: '2026-01-01T12:00:00Z',
  seller_rating: null,
  rating_count: 0,
};

/** By default the collection is private. */
export function buildProfile(fields: Partial<Schemas['Profile']> = {}): Schemas['Profile'] {
  return {
    user: THEO,
    streak_days: 0,
    follower_count: 0,
    following_count: 0,
    is_following: false,
    is_follower: false,
    record_count: null,
    common_record_count: null,
    ...fields,
  };
}

export function buildNotification(
  fields: Partial<Schemas['Notification']> = {},
): Schemas['Notification'] {
  return {
    id: randomUUID(),
    kind: 'follow',
    actor: THEO,
    target_id: THEO.id,
    subject: '',
    created_at: '2026-01-01T12:00:00.123456Z',
    read_at: null,
    ...fields,
  };
}
