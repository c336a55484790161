import { getMosaicLayout, getSpotlightLayout } from '@/ui/recaps/cards/coverLayouts';

const RECORD_COUNTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

test.each(RECORD_COUNTS)('the mosaic of %i records covers its whole area', (recordCount) => {
  const { tiles, height } = getMosaicLayout(recordCount);

  expect(tiles.reduce((area, [, , size]) => area + size * size, 0)).toBe(360 * height);
});

test.each(RECORD_COUNTS)(
  'the mosaic of %i records has a tile for each listed one',
  (recordCount) => {
    expect(getMosaicLayout(recordCount).tiles.length).toBeGreaterThanOrEqual(
      Math.min(recordCount, 5),
    );
  },
);

test.each(RECORD_COUNTS)('the spotlight of %i records has no empty tile', (recordCount) => {
  expect(getSpotlightLayout(recordCount).tiles.length).toBeLessThanOrEqual(recordCount);
});
