import { getOwnership } from '@/core/ownership';
import { buildRecord } from '@dev/api/rows';

test('copies share the release, and other pressings share only the master', () => {
  const copy = buildRecord({ release_id: 1, master_id: 100 });
  const reissue = buildRecord({ release_id: 2, master_id: 100 });
  const otherAlbum = buildRecord({ release_id: 3, master_id: 300 });

  const ownership = getOwnership([copy, reissue, otherAlbum], { release_id: 1, master_id: 100 });

  expect(ownership).toEqual({ copies: [copy], otherPressings: [reissue] });
});

test('manual records are not copies of each other', () => {
  const ownership = getOwnership([buildRecord(), buildRecord()], buildRecord());

  expect(ownership).toEqual({ copies: [], otherPressings: [] });
});
