import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { Section } from '@/ui/components/Section';
import { formatShortDateTime, getHandleText } from '@/ui/deals/dealText';
import { getSide, OTHER_ROLES, type Trade } from '@/ui/trades/tradeSides';
import { describeSide } from '@/ui/trades/tradeText';

interface OfferProps {
  trade: Trade;
  offer: Schemas['TradeHistoryEntry'];
}

/** The versions of the terms, newest first. */
export function OfferHistory({
  trade,
  hasCurrentOffer,
}: {
  trade: Trade;
  hasCurrentOffer: boolean;
}) {
  const { t } = useTranslation();
  const offers = trade.versions.slice(0, hasCurrentOffer ? undefined : -1).reverse();
  if (offers.length === 0) return null;
  return (
    <Section title={t(hasCurrentOffer ? 'trades.history.title' : 'trades.history.earlierTitle')}>
      {offers.map((offer) => (
        <OfferCard key={offer.version} trade={trade} offer={offer} />
      ))}
    </Section>
  );
}

function OfferCard({ trade, offer }: OfferProps) {
  const { t } = useTranslation();
  const given = describeSide(getSide(offer, trade.role), offer.currency);
  const received = describeSide(getSide(offer, OTHER_ROLES[trade.role]), offer.currency);
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="bodyStrong">
          {t('trades.history.version', { version: offer.version })}
        </AppText>
        <AppText variant="detail">{t('trades.history.give', { items: given })}</AppText>
        <AppText variant="detail">{t('trades.history.get', { items: received })}</AppText>
      </Column>
      <OfferMessage trade={trade} offer={offer} />
    </Card>
  );
}

/** Who wrote an offer and when, under its message if it has one. */
export function OfferMessage({ trade, offer }: OfferProps) {
  const { t } = useTranslation();
  const isOwn = offer.author_role === trade.role;
  const author = isOwn ? t('trades.you') : getHandleText(trade[offer.author_role]);
  return (
    <Column>
      {!!offer.message && (
        <AppText selectable>{t('trades.history.message', { text: offer.message })}</AppText>
      )}
      <AppText variant="detail" color="textMuted">
        {joinDetails([author, formatShortDateTime(offer.created_at)])}
      </AppText>
    </Column>
  );
}
