import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { Banner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Card, Separator } from '@/ui/components/Card';
import { AddressCard } from '@/ui/deals/AddressCard';
import { CounterpartyRow } from '@/ui/deals/CounterpartyRow';
import { DealScreen } from '@/ui/deals/DealScreen';
import { DeclinedBanner } from '@/ui/deals/DeclinedBanner';
import { DisputeCard } from '@/ui/deals/DisputeCard';
import { PartyRatings } from '@/ui/deals/RatingCard';
import { Timeline } from '@/ui/deals/Timeline';
import { CoverPair } from '@/ui/trades/CoverPair';
import { OfferHistory, OfferMessage } from '@/ui/trades/OfferHistory';
import { useTrade } from '@/ui/trades/queries';
import { TradeActions } from '@/ui/trades/TradeActions';
import { getCounterparty, type Trade } from '@/ui/trades/tradeSides';
import { TradeTerms } from '@/ui/trades/TradeTerms';
import { getTradeHeadline } from '@/ui/trades/tradeText';
import { buildTradeTimeline } from '@/ui/trades/tradeTimeline';

export function TradeScreen({ tradeId }: { tradeId: string }) {
  const { t } = useTranslation();
  return (
    <DealScreen
      title={t('trades.title')}
      query={useTrade(tradeId)}
      getCounterparty={getCounterparty}
      renderActions={(trade) => <TradeActions trade={trade} />}
    >
      {(trade) => <TradeDetails trade={trade} />}
    </DealScreen>
  );
}

/** The terms come first while they are negotiated, and the progress once they are accepted. */
function TradeDetails({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const timeline = <Timeline steps={buildTradeTimeline(trade)} />;
  const isNegotiating = trade.state === 'proposed' || trade.state === 'countered';
  return (
    <>
      <AppText role="heading" variant="title">
        {getTradeHeadline(trade)}
      </AppText>
      <OutdatedBanner trade={trade} />
      <DeclinedBanner subject={trade} />
      <CounterpartyCard trade={trade} hasMessage={isNegotiating} />
      {trade.ship_to && trade.actions.includes('ship') && (
        <AddressCard address={trade.ship_to} title={t('orders.address.title')} />
      )}
      {!isNegotiating && timeline}
      {trade.dispute && <DisputeCard dispute={trade.dispute} />}
      <PartyRatings ratings={trade.ratings} counterpartyId={getCounterparty(trade)?.id} />
      <TradeTerms trade={trade} />
      {isNegotiating && timeline}
      <OwnAddress trade={trade} />
      <OfferHistory trade={trade} hasCurrentOffer={!isNegotiating} />
    </>
  );
}

function OutdatedBanner({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  if (trade.outdated_record_ids.length === 0) return null;
  const suggestedAction = trade.actions.includes('withdraw') ? 'withdraw' : 'counter';
  return (
    <Banner
      icon={CircleAlert}
      title={t('trades.outdatedBanner.title')}
      message={t(`trades.outdatedBanner.${suggestedAction}`)}
      isError
    />
  );
}

function CounterpartyCard({ trade, hasMessage }: { trade: Trade; hasMessage: boolean }) {
  const user = getCounterparty(trade);
  const offer = trade.versions.at(-1);
  if (!user) return null;
  return (
    <Card>
      <CounterpartyRow user={user} trailing={<CoverPair trade={trade} />} />
      {hasMessage && !!offer?.message && (
        <>
          <Separator />
          <OfferMessage trade={trade} offer={offer} />
        </>
      )}
    </Card>
  );
}

function OwnAddress({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!trade.own_address) return null;
  return (
    <>
      <AddressCard address={trade.own_address} title={t('trades.address.title')} />
      {trade.actions.includes('set_address') && (
        <Button
          label={t('trades.address.change')}
          variant="secondary"
          isDisabled={!isOnline}
          onPress={() => router.push(`/trade/${trade.id}/address`)}
        />
      )}
    </>
  );
}
