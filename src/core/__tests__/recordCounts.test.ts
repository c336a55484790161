import { countCopiesByReleaseId, listShelfLocations } from '@/core/recordCounts';
import { buildRecord } from '@dev/api/rows';

test('records without a release are not copies of each other', () => {
  const records = [7, 7, null, null].map((releaseId) => buildRecord({ release_id: releaseId }));

  expect([...countCopiesByReleaseId(records)]).toEqual([[7, 2]]);
});

test('shelf locations are listed fullest first', () => {
  const records = ['Attic', 'Hall', '', 'Hall'].map((location) =>
    buildRecord({ shelf_location: location }),
  );

  expect(listShelfLocations(records)).toEqual(['Hall', 'Attic']);
});
