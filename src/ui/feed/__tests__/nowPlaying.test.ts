import { hasCurrentSpin } from '@/ui/feed/nowPlaying';
import { buildSpin } from '@dev/api/rows';

const SPINS = [
  buildSpin({ record_id: 'embers', local_date: '2027-01-10', played_at: '2027-01-10T20:00:00Z' }),
];

test('a spin is current for 45 minutes', () => {
  expect(hasCurrentSpin(SPINS, 'embers', new Date('2027-01-10T20:44:59Z'))).toBe(true);
  expect(hasCurrentSpin(SPINS, 'embers', new Date('2027-01-10T20:45:00Z'))).toBe(false);
});

test('the spin of another record is not current', () => {
  expect(hasCurrentSpin(SPINS, 'undertow', new Date('2027-01-10T20:01:00Z'))).toBe(false);
});
