import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toMinorUnits } from '@/core/money';
import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Cover } from '@/ui/components/Cover';
import { GradeChip } from '@/ui/components/GradeChip';
import { Column } from '@/ui/components/Layout';
import { PriceTag } from '@/ui/components/PriceTag';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING } from '@/ui/tokens';

type ListingProps = { listing: Schemas['ListingSummary'] };

function ListingOffer({ listing: { state, price } }: ListingProps) {
  const { t } = useTranslation();
  if (state !== 'active') return <GradeChip label={t(`chat.thread.states.${state}`)} />;
  if (price === null) return <GradeChip label={t('chat.thread.tradeOnly')} />;
  return <PriceTag value={{ amount: toMinorUnits(price), isEstimate: false }} isExact />;
}

/** The listing that a thread is about. */
export function ThreadListing({ listing }: ListingProps) {
  const { t } = useTranslation();
  const grades = [listing.media_grade, listing.sleeve_grade].filter(Boolean).join(' / ');
  return (
    <Touchable
      role="link"
      accessibilityHint={t('chat.thread.viewListing')}
      onPress={() => router.push(`/listing/${listing.id}`)}
    >
      <Card style={styles.card}>
        <Cover source={listing} size={48} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {listing.title}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={1}>
            {joinDetails([listing.artist, grades])}
          </AppText>
        </Column>
        <ListingOffer listing={listing} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm + 2 },
});
