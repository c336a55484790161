import { useWindowDimensions, View } from 'react-native';

import { Cover, type CoverSource } from '@/ui/components/Cover';
import { SkeletonBlock } from '@/ui/components/Skeleton';
import { GUTTER } from '@/ui/tokens';

const COLUMN_COUNT = 5;
const SLOT_COUNT = 15;
const MIN_GAP = 6;
const MAX_WIDTH = 520;

interface CoverWallProps {
  covers: readonly CoverSource[];
  /** Shows empty slots for the covers that are still to come. */
  hasEmptySlots: boolean;
}

/** A decorative grid that fills with covers as the import proceeds. */
export function CoverWall({ covers, hasEmptySlots }: CoverWallProps) {
  const width = Math.min(useWindowDimensions().width - 2 * GUTTER, MAX_WIDTH);
  const size = Math.floor((width - MIN_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
  const gap = Math.floor((width - size * COLUMN_COUNT) / (COLUMN_COUNT - 1));
  const slotCount = hasEmptySlots ? SLOT_COUNT : covers.length;
  if (slotCount === 0) return null;
  return (
    <View aria-hidden style={{ width, flexDirection: 'row', flexWrap: 'wrap', gap }}>
      {Array.from({ length: slotCount }, (_, index) => {
        const cover = covers[index];
        return cover ? (
          <Cover key={index} source={cover} size={size} />
        ) : (
          <SkeletonBlock key={index} width={size} height={size} />
        );
      })}
    </View>
  );
}
