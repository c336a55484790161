import { describeDecision, getDecisions } from '@/ui/moderation/decisions';
import { buildReportCase } from '@dev/api/moderationRows';

test('suspension is not offered for an author who cannot be suspended', () => {
  expect(getDecisions(buildReportCase({ can_suspend: false }))).toEqual(['dismiss', 'remove']);
});

test('dismissing a hidden post says that it returns', () => {
  const { message } = describeDecision(buildReportCase({ is_hidden: true }), 'dismiss');

  expect(message).toContain('returns to the feed');
});

test('removing a profile names what is removed', () => {
  const { title } = describeDecision(buildReportCase({ target_type: 'user' }), 'remove');

  expect(title).toBe('Remove this bio and picture?');
});
