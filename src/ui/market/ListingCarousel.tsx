import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Section } from '@/ui/components/Section';
import { ListingTile } from '@/ui/market/ListingTile';
import { type ListingQuery, useListings } from '@/ui/market/queries';
import { GUTTER, SPACING } from '@/ui/tokens';

export interface ListingScope {
  sellerHandle?: string;
  releaseId?: number;
}

interface ListingCarouselProps extends ListingScope {
  title?: string;
  excludedListingId?: string;
}

const MAX_TILE_COUNT = 10;
const TILE_SIZE = 164;

/** Copies of one pressing differ mostly in price, so they come cheapest first. */
export function getScopeQuery({ sellerHandle, releaseId }: ListingScope): ListingQuery {
  return {
    seller: sellerHandle,
    release_id: releaseId,
    sort: releaseId ? 'lowest_price' : 'newest',
  };
}

/** A section with the listings of a seller or a pressing. Renders nothing until it has some. */
export function ListingCarousel({ title, excludedListingId, ...scope }: ListingCarouselProps) {
  const { t } = useTranslation();
  const { data = [], hasNextPage } = useListings({
    ...getScopeQuery(scope),
    limit: MAX_TILE_COUNT,
  });
  const listings = data.filter(({ id }) => id !== excludedListingId);
  if (listings.length === 0) return null;
  const showAll = () => router.push({ pathname: '/listings', params: { ...scope } });
  return (
    <Section
      title={title ?? t(scope.releaseId ? 'market.carousel.release' : 'market.carousel.seller')}
      action={hasNextPage ? { label: t('common.seeAll'), onPress: showAll } : undefined}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {listings.map((listing) => (
          <ListingTile key={listing.id} listing={listing} size={TILE_SIZE} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -GUTTER },
  stripContent: { gap: SPACING.md, paddingHorizontal: GUTTER },
});
