import { useWindowDimensions } from 'react-native';

import { GUTTER, SPACING } from '@/ui/tokens';

export const GRID_GAP = SPACING.sm;
/** Fits a price tag beside a grade at the standard text size. */
const MIN_TILE_WIDTH = 102;
const MAX_TILE_WIDTH = 170;
const MIN_COLUMN_COUNT = 2;

export function useGridLayout(): { columnCount: number; coverSize: number; isNarrow: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * GUTTER + GRID_GAP;
  const minTileWidth = Math.min(MIN_TILE_WIDTH * Math.max(fontScale, 1), MAX_TILE_WIDTH);
  const fittingCount = Math.floor(availableWidth / (minTileWidth + GRID_GAP));
  const columnCount = Math.max(fittingCount, MIN_COLUMN_COUNT);
  return {
    columnCount,
    coverSize: availableWidth / columnCount - GRID_GAP,
    isNarrow: columnCount === MIN_COLUMN_COUNT,
  };
}
