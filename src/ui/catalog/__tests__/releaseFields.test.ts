import { buildRelease } from '@/ui/catalog/__tests__/buildRelease';
import { getMatchChanges } from '@/ui/catalog/releaseFields';
import { buildRecord } from '@dev/api/rows';

test('a manual record keeps a typed value that the release lacks', () => {
  const record = buildRecord({ variant: 'Test pressing', genres: ['Blues'], label: 'meridian' });

  const changes = getMatchChanges(record, buildRelease({ genres: [] }));

  expect({ ...record, ...changes }).toMatchObject({
    variant: 'Test pressing',
    genres: ['Blues'],
    label: 'Meridian',
  });
});

test("a corrected record loses the wrong pressing's variant", () => {
  const record = buildRecord({ release_id: 2, variant: 'Red' });

  expect(getMatchChanges(record, buildRelease())).toMatchObject({ release_id: 1, variant: '' });
});

test('a release without an artist does not empty that required field', () => {
  const record = buildRecord({ release_id: 2 });

  expect(getMatchChanges(record, buildRelease({ artist: '' })).artist).toBe(record.artist);
});
