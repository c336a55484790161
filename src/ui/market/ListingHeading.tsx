import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toMinorUnits } from '@/core/money';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { getCountryName } from '@/i18n/countries';
import { AppText } from '@/ui/components/AppText';
import { Column, Row } from '@/ui/components/Layout';
import { formatShortDate } from '@/ui/deals/dealText';
import { AskingPrice } from '@/ui/market/AskingPrice';
import { GradeChips } from '@/ui/market/GradeChips';
import type { Listing } from '@/ui/market/queries';
import { formatPressing } from '@/ui/record/formatPressing';
import { SPACING } from '@/ui/tokens';

const LONG_TITLE_LENGTH = 40;

/** The record's name, and the terms on which it is offered. */
export function ListingHeading({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const { formatExact } = useMoneyFormat();
  const pressing = formatPressing({ ...listing, country: listing.pressing_country });
  const shippingPrice = toMinorUnits(listing.shipping_price);
  const saleShippingText = shippingPrice
    ? t('market.detail.shipping', { amount: formatExact(shippingPrice) })
    : t('market.detail.freeShipping');
  return (
    <>
      <Column>
        <AppText
          role="heading"
          variant={listing.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {listing.title}
        </AppText>
        <AppText variant="bodyStrong">{listing.artist}</AppText>
        {!!pressing && (
          <AppText variant="detail" color="textMuted">
            {pressing}
          </AppText>
        )}
        <Row gap="xs" isWrapping style={styles.grades}>
          <GradeChips grades={listing} />
          <AppText variant="caption" color="textMuted" style={styles.date}>
            {t('market.detail.listedOn', { date: formatShortDate(listing.created_at) })}
          </AppText>
        </Row>
      </Column>
      <Row gap="md" isWrapping>
        <AskingPrice price={listing.price} size="large" />
        <Column isFlexible style={styles.terms}>
          {listing.kind !== 'trade' && <AppText variant="detailStrong">{saleShippingText}</AppText>}
          {listing.kind !== 'sale' && (
            <AppText variant="detailStrong">{t('market.detail.openToTrades')}</AppText>
          )}
          <AppText variant="detail" color="textMuted">
            {t('market.detail.shipsFrom', { country: getCountryName(listing.country) })}
          </AppText>
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grades: { marginTop: SPACING.sm },
  // Moves below the price tag when a long price leaves less than this width.
  terms: { minWidth: 160 },
  date: { marginLeft: 'auto' },
});
