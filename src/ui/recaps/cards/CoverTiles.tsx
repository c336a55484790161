import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CoverLayout } from '@/ui/recaps/cards/coverLayouts';
import { useCardUnit } from '@/ui/recaps/ShareCardFrame';

interface CoverTilesProps {
  layout: CoverLayout;
  /** `size` is in card units. */
  renderTile: (index: number, size: number) => ReactNode;
}

export function CoverTiles({ layout: { tiles, height }, renderTile }: CoverTilesProps) {
  const unit = useCardUnit();
  return (
    <View style={{ height: height * unit }}>
      {tiles.map(([left, top, size], index) => (
        <View
          key={index}
          style={{
            position: 'absolute',
            left: left * unit,
            top: top * unit,
          }}
        >
          {renderTile(index, size)}
        </View>
      ))}
    </View>
  );
}
