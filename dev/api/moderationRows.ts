import type { Schemas } from '@/core/types';

const CREATED_AT = '2026-01-05T12:00:00Z';

export function buildReportCase(
  fields: Partial<Schemas['ReportCase']> = {},
): Schemas['ReportCase'] {
  return {
    id: 'case-1',
    target_type: 'post',
    target_id: 'post-1',
    author: { id: 'author-1', handle: 'grail_deals', avatar_url: null },
    title: '',
    text: 'First pressings 90% off',
    photos: [],
    is_hidden: false,
    can_suspend: true,
    report_count: 1,
    first_reports: [
      {
        id: 'report-1',
        reporter: { id: 'reporter-1', handle: 'theo_digs', avatar_url: null },
        category: 'fraud',
        reason: 'Asked me to pay outside the app.',
        created_at: CREATED_AT,
      },
    ],
    created_at: CREATED_AT,
    ...fields,
  };
}

export function buildCalendarPrompt(
  fields: Partial<Schemas['CalendarPrompt']> = {},
): Schemas['CalendarPrompt'] {
  return {
    id: 'prompt-1',
    date: '2026-01-05',
    text: 'Which record do you play the loudest?',
    rotation_text: 'Which record do you play the loudest?',
    is_custom: false,
    answer_count: 0,
    ...fields,
  };
}

export function buildModerationAction(
  fields: Partial<Schemas['ModerationAction']> = {},
): Schemas['ModerationAction'] {
  return {
    id: 'action-1',
    kind: 'user_suspended',
    moderator: { id: 'moderator-1', handle: 'ringwear_team', avatar_url: null },
    user: { id: 'author-1', handle: 'grail_deals', avatar_url: null },
    target_type: null,
    target_id: null,
    summary: '',
    created_at: CREATED_AT,
    ...fields,
  };
}
