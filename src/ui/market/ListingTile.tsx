import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { Cover } from '@/ui/components/Cover';
import { GradeChip } from '@/ui/components/GradeChip';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { AskingPrice } from '@/ui/market/AskingPrice';
import type { ListingSummary } from '@/ui/market/queries';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

export function ListingTile({ listing, size }: { listing: ListingSummary; size: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { media_grade: media, sleeve_grade: sleeve } = listing;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/listing/${listing.id}`)}
      style={{ width: size }}
    >
      <View style={styles.cover}>
        <Cover source={listing} size={size} />
        <View style={styles.price}>
          <AskingPrice price={listing.price} size="medium" />
          {listing.kind === 'both' && (
            <View style={styles.tradeTag}>
              <AppText variant="tag" color="background">
                {t('market.orTrade')}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {listing.title}
      </AppText>
      <AppText variant="detail" color="textMuted" numberOfLines={1}>
        {listing.artist}
      </AppText>
      <Row gap="xs" isWrapping style={styles.tags}>
        {media && sleeve && (
          <Row accessible aria-label={t('market.grades', { media, sleeve })} gap="xs">
            <GradeChip label={media} />
            <GradeChip label={sleeve} />
          </Row>
        )}
        <SellerBadge seller={listing.seller} />
      </Row>
    </Touchable>
  );
}

function SellerBadge({ seller }: Pick<ListingSummary, 'seller'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (seller.id === useAccount().id) {
    return (
      <AppText variant="tag" color="accentText" style={styles.sellerBadge}>
        {t('market.yours')}
      </AppText>
    );
  }
  if (seller.seller_rating === null) return null;
  const rating = seller.seller_rating.toFixed(1);
  return (
    <Row accessible aria-label={t('market.rating', { rating })} style={styles.sellerBadge}>
      <Icon icon={Star} size={12} fill="text" />
      <AppText variant="caption" color="textMuted">
        {rating}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { marginBottom: SPACING.xs + 2 },
  price: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    alignItems: 'flex-end',
    gap: 2,
  },
  tradeTag: {
    paddingHorizontal: SPACING.xs + 2,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.text,
  },
  tags: { marginTop: 2 },
  sellerBadge: { gap: 2, marginLeft: 'auto' },
}));
