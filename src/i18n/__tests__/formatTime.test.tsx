import { subMinutes } from 'date-fns/subMinutes';

import { formatDate } from '@/i18n/format';
import { formatDay } from '@/i18n/formatDay';
import { formatTimeAgo } from '@/i18n/formatTimeAgo';

const NOW = new Date(2027, 0, 24, 12);

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it('joins the parts of a short date with non-breaking spaces', () => {
  expect(formatDate(NOW)).toBe('Jan\u00A024,\u00A02027');
});

it('lets a date with a spelled-out month wrap', () => {
  expect(formatDay('2027-01-16', '2027-01-24')).toBe('Saturday, January 16');
});

it.each([
  [0, 'just\u00A0now'],
  [59, '59\u00A0min'],
  [60, '1\u00A0h'],
  [24 * 60, '1\u00A0d'],
  [8 * 24 * 60, 'Jan\u00A016'],
  [30 * 24 * 60, 'Dec\u00A025,\u00A02026'],
])('formats %i minutes ago as %s', (minutes, expectedText) => {
  expect(formatTimeAgo(subMinutes(NOW, minutes).toISOString())).toBe(expectedText);
});
