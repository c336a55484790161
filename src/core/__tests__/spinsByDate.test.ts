import { getTopRecordId, groupSpinsByDate } from '@/core/spinsByDate';
import { buildSpin } from '@dev/api/rows';

const DATE = '2027-01-09';

function groupHourlySpins(recordIds: string[]) {
  return groupSpinsByDate(
    recordIds.map((record_id, hour) =>
      buildSpin({ record_id, local_date: DATE, played_at: `${DATE}T0${hour}:00:00Z` }),
    ),
  );
}

test("a day's top record is the most played", () => {
  expect(getTopRecordId(groupHourlySpins(['a', 'a', 'b']), DATE)).toBe('a');
});

test('the latest spin breaks a tie', () => {
  expect(getTopRecordId(groupHourlySpins(['a', 'b']), DATE)).toBe('b');
});
