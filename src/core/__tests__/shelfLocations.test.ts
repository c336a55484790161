import { listShelfLocations } from '@/core/shelfLocations';
import { buildRecord } from '@dev/api/rows';

test('shelf locations are listed fullest first', () => {
  const records = ['Attic', 'Hall', '', 'Hall'].map((location) =>
    buildRecord({ shelf_location: location }),
  );

  expect(listShelfLocations(records)).toEqual(['Hall', 'Attic']);
});
