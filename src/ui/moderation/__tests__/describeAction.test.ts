import { describeAction, formatActionSummary } from '@/ui/moderation/describeAction';
import { buildModerationAction } from '@dev/api/moderationRows';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US' }] }));

test('an entry names the user, the target type and the moderator', () => {
  expect(describeAction(buildModerationAction({ target_type: 'comment' }))).toEqual({
    title: 'Suspended grail_deals',
    details: expect.stringContaining('Comment · By ringwear_team'),
  });
});

test('an entry stays readable after both accounts are deleted', () => {
  expect(describeAction(buildModerationAction({ user: null, moderator: null }))).toEqual({
    title: 'Suspended a deleted account',
    details: expect.stringContaining('By a deleted account'),
  });
});

test('a role change is attributed to an administrator', () => {
  const action = buildModerationAction({ kind: 'role_granted', moderator: null });

  expect(describeAction(action).details).toContain('By an administrator');
});

test.each([
  ['prompt_set', '2026-01-05 · Best B-side?', /^Jan\s5,\s2026 · Best B-side\?$/],
  ['prompt_cleared', '2026-01-05', /^Jan\s5,\s2026$/],
  ['payout_recorded', '24.20 USD', /^\$24\.20$/],
  ['room_created', '2026-01-05 Club', /^2026-01-05 Club$/],
] as const)('the summary of %s follows the locale', (kind, summary, expectedText) => {
  expect(formatActionSummary(buildModerationAction({ kind, summary }))).toMatch(expectedText);
});
