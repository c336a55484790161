import { calculateRecap } from '@/core/recap';
import { getPeriod } from '@/core/recapPeriod';
import type { CollectionRecord } from '@/core/types';
import { buildRecord, buildSpin } from '@dev/api/rows';

const blueHours = buildRecord({ title: 'Blue Hours', release_id: 1, genres: ['Jazz'] });
const embers = buildRecord({ title: 'Embers', artist: 'Eli Brandt', genres: ['Blues'] });

/** Returns the recap of March 2026. Each play is a record and the `MM-dd` days of its spins. */
function calculateMarch(plays: [CollectionRecord, ...string[]][], today = '2026-06-01') {
  return calculateRecap({
    period: getPeriod('month', '2026-03-01', 1),
    today,
    records: new Map(plays.map(([record]) => [record.id, record])),
    spins: plays.flatMap(([record, ...days]) =>
      days.map((day) => buildSpin({ record_id: record.id, local_date: `2026-${day}` })),
    ),
  });
}

const listTitles = (entries) => entries.map(({ item }) => item.title);

test('a period counts the spins from its first day to its last', () => {
  expect(calculateMarch([[blueHours, '02-28', '03-01', '03-31', '04-01']]).spinCount).toBe(2);
});

test('the local date decides the period, not the UTC time', () => {
  const spin = {
    record_id: embers.id,
    local_date: '2026-03-31',
    played_at: '2026-04-01T06:00:00Z',
  };

  const recap = calculateRecap({
    period: getPeriod('month', '2026-03-01', 1),
    today: '2026-06-01',
    records: new Map([[embers.id, embers]]),
    spins: [buildSpin(spin)],
  });

  expect(listTitles(recap.topRecords)).toEqual(['Embers']);
});

test('the record with the most spins ranks first', () => {
  const recap = calculateMarch([
    [blueHours, '03-20'],
    [embers, '03-01', '03-02'],
  ]);

  expect(listTitles(recap.topRecords)).toEqual(['Embers', 'Blue Hours']);
});

test('the latest spin breaks a tie', () => {
  const recap = calculateMarch([
    [blueHours, '03-02', '03-03'],
    [embers, '03-04', '03-01'],
  ]);

  expect(listTitles(recap.topRecords)).toEqual(['Embers', 'Blue Hours']);
});

test('copies of one release count together', () => {
  const recap = calculateMarch([
    [blueHours, '03-01'],
    [buildRecord({ release_id: 1 }), '03-02'],
  ]);

  expect(recap.topRecords).toMatchObject([{ spinCount: 2 }]);
});

test('records without a release count separately', () => {
  const recap = calculateMarch([
    [buildRecord(), '03-01'],
    [buildRecord(), '03-02'],
  ]);

  expect(recap.topRecords).toHaveLength(2);
});

test('a deleted record stays in the recap', () => {
  const recap = calculateMarch([[{ ...embers, deleted: true }, '03-01']]);

  expect(listTitles(recap.topRecords)).toEqual(['Embers']);
});

test('a spin counts for each genre of its record', () => {
  const fusion = buildRecord({ genres: ['Rock', 'Jazz'] });

  expect(
    calculateMarch([
      [fusion, '03-01'],
      [blueHours, '03-02'],
    ]).genres,
  ).toMatchObject([
    { item: 'Jazz', spinCount: 2 },
    { item: 'Rock', spinCount: 1 },
  ]);
});

test('an artist is one artist in any letter case', () => {
  const recap = calculateMarch([
    [buildRecord({ artist: 'ADA MARLOWE' }), '03-01'],
    [blueHours, '03-02'],
  ]);

  expect(recap.topArtists).toMatchObject([{ item: 'Ada Marlowe', spinCount: 2 }]);
});

test('a compilation has no top artist', () => {
  expect(calculateMarch([[buildRecord({ artist: 'Various' }), '03-01']]).topArtists).toEqual([]);
});

test('a release played earlier on another copy is not a first play', () => {
  const recap = calculateMarch([
    [buildRecord({ release_id: 1 }), '01-15'],
    [blueHours, '03-01'],
    [embers, '03-02', '04-02'],
  ]);

  expect(listTitles(recap.firstPlays)).toEqual(['Embers']);
});

test('a finished period is compared with the whole previous one', () => {
  expect(calculateMarch([[embers, '02-01', '02-28', '03-05']]).spinCountChange).toBe(-1);
});

test('a period in progress is compared with as many days of the previous one', () => {
  const recap = calculateMarch([[embers, '02-05', '02-06', '03-01', '03-05']], '2026-03-05');

  expect(recap.spinCountChange).toBe(1);
});

test('the comparison stops at the end of a shorter previous month', () => {
  expect(calculateMarch([[embers, '03-01']], '2026-03-30').spinCountChange).toBe(1);
});

test('days played are out of the days so far', () => {
  expect(calculateMarch([[embers, '03-01', '03-01', '03-04']], '2026-03-05')).toMatchObject({
    playedDayCount: 2,
    elapsedDayCount: 5,
  });
});

test('the streak includes days before the period', () => {
  expect(calculateMarch([[embers, '02-27', '02-28', '03-01']]).longestStreakDays).toBe(3);
});

test('the streak excludes days after the period', () => {
  expect(calculateMarch([[embers, '03-31', '04-01', '04-02']]).longestStreakDays).toBe(1);
});
