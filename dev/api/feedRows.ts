import type { Schemas } from '@/core/types';

const AUTHOR: Schemas['UserSummary'] = { id: 'user-theo', handle: 'theo_digs', avatar_url: null };

export function buildPost(fields: Partial<Schemas['Post']> = {}): Schemas['Post'] {
  return {
    id: 'post-1',
    author: AUTHOR,
    text: 'Side B on a rainy Sunday.',
    photo: null,
    record: null,
    prompt: null,
    is_now_playing: false,
    is_liked: false,
    like_count: 0,
    comment_count: 0,
    hidden: false,
    created_at: '2027-01-10T12:00:00Z',
    ...fields,
  };
}

export function buildComment(fields: Partial<Schemas['Comment']> = {}): Schemas['Comment'] {
  return {
    id: 'comment-1',
    post_id: 'post-1',
    author: AUTHOR,
    text: 'That pressing sounds wonderful.',
    created_at: '2027-01-10T12:05:00Z',
    ...fields,
  };
}
