/** A square, in card units. */
export type Tile = readonly [left: number, top: number, size: number];

/** Tiles are in rank order. */
export interface CoverLayout {
  height: number;
  tiles: readonly Tile[];
}

function createLayout(...tiles: Tile[]): CoverLayout {
  return { tiles, height: Math.max(...tiles.map(([, top, size]) => top + size)) };
}

function createRow(count: number, size: number, top: number, left = 0): Tile[] {
  return Array.from({ length: count }, (_, index) => [left + index * size, top, size]);
}

/** Returns the covers of the Spotlight card, which span the 312 units inside its padding. */
export function getSpotlightLayout(recordCount: number): CoverLayout {
  if (recordCount === 1) return createLayout([0, 0, 312]);
  if (recordCount === 2) return createLayout([0, 0, 228], [162, 144, 150]);
  if (recordCount === 4)
    return createLayout([0, 0, 231], [237, 0, 73], [237, 79, 73], [237, 158, 73]);
  return createLayout([0, 0, 206], [212, 0, 100], [212, 106, 100]);
}

/**
 * Returns the covers of the Mosaic card, which span all 360 units. For 2 and 3 records there are
 * four tiles, and the card fills the spare ones with discs.
 */
export function getMosaicLayout(recordCount: number): CoverLayout {
  if (recordCount >= 12) {
    return createLayout(...[0, 90, 180].flatMap((top) => createRow(4, 90, top)));
  }
  if (recordCount >= 9) {
    const besideFirst = [0, 90].flatMap((top) => createRow(2, 90, top, 180));
    return createLayout([0, 0, 180], ...besideFirst, ...createRow(4, 90, 180));
  }
  if (recordCount >= 6) return createLayout(...createRow(2, 180, 0), ...createRow(4, 90, 180));
  if (recordCount === 5) return createLayout(...createRow(2, 180, 0), ...createRow(3, 120, 180));
  if (recordCount === 4)
    return createLayout([0, 0, 270], [270, 0, 90], [270, 90, 90], [270, 180, 90]);
  if (recordCount === 1) return createLayout([0, 0, 360]);
  return createLayout([0, 0, 180], [180, 180, 180], [180, 0, 180], [0, 180, 180]);
}
