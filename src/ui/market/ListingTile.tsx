import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { Cover } from '@/ui/components/Cover';
import { GradeChip } from '@/ui/components/GradeChip';
import { Icon } from '@/ui/components/Icon';
import { Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { AskingPrice } from '@/ui/market/AskingPrice';
import type { ListingSummary } from '@/ui/market/queries';
import { SPACING } from '@/ui/tokens';

export function ListingTile({ listing, size }: { listing: ListingSummary; size: number }) {
  const { t } = useTranslation();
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
        {listing.kind === 'both' && (
          <AppText variant="caption" color="textMuted">
            {t('market.orTrade')}
          </AppText>
        )}
        <SellerMark seller={listing.seller} />
      </Row>
    </Touchable>
  );
}

function SellerMark({ seller }: Pick<ListingSummary, 'seller'>) {
  const { t } = useTranslation();
  if (seller.id === useAccount().id) {
    return (
      <AppText variant="tag" color="accentText" style={styles.sellerMark}>
        {t('market.yours')}
      </AppText>
    );
  }
  if (seller.seller_rating === null) return null;
  const rating = seller.seller_rating.toFixed(1);
  return (
    <Row accessible aria-label={t('market.rating', { rating })} style={styles.sellerMark}>
      <Icon icon={Star} size={12} fill="text" />
      <AppText variant="caption" color="textMuted">
        {rating}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: SPACING.xs + 2 },
  price: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
  tags: { marginTop: 2 },
  sellerMark: { gap: 2, marginLeft: 'auto' },
});
