import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { Skeleton, SkeletonBlock } from '@/ui/components/Skeleton';
import { ListingTile } from '@/ui/market/ListingTile';
import { type ListingQuery, useListings } from '@/ui/market/queries';
import { GUTTER, SPACING } from '@/ui/tokens';

const SKELETON_TILE_COUNT = 6;

export function ListingGrid({ query, emptyState }: { query: ListingQuery; emptyState: ReactNode }) {
  const tileSize = Math.floor((useWindowDimensions().width - 2 * GUTTER - SPACING.md) / 2);
  return (
    <PagedList
      // Another query starts at the top.
      key={JSON.stringify(query)}
      query={useListings(query)}
      layout="grid"
      renderItem={(listing) => <ListingTile listing={listing} size={tileSize} />}
      emptyState={emptyState}
      skeleton={<GridSkeleton tileSize={tileSize} />}
    />
  );
}

function GridSkeleton({ tileSize }: { tileSize: number }) {
  return (
    <Skeleton>
      <Row gap="md" isWrapping>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <Column key={index} gap="sm">
            <SkeletonBlock width={tileSize} height={tileSize} />
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="50%" height={12} />
            <SkeletonBlock width="35%" height={18} />
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}
