import { router, Stack } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestSync } from '@/hooks/useSync';
import { useIsOnline } from '@/providers/SessionProvider';
import { useOpenThread } from '@/ui/chat/useOpenThread';
import { AppText } from '@/ui/components/AppText';
import { Banner, OfflineBanner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Card, Separator } from '@/ui/components/Card';
import { IconButton } from '@/ui/components/IconButton';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { UserRow } from '@/ui/components/UserRow';
import { AddressCard } from '@/ui/orders/AddressCard';
import { DisputeCard } from '@/ui/orders/DisputeCard';
import { OrderSkeleton } from '@/ui/orders/OrderSkeleton';
import { RatingCard } from '@/ui/orders/RatingCard';
import { Timeline } from '@/ui/orders/Timeline';
import { CoverPair } from '@/ui/trades/CoverPair';
import { OfferHistory, OfferMessage } from '@/ui/trades/OfferHistory';
import { useTrade } from '@/ui/trades/queries';
import { TradeActions } from '@/ui/trades/TradeActions';
import { getOtherUser, type Trade } from '@/ui/trades/tradeSides';
import { TradeTerms } from '@/ui/trades/TradeTerms';
import { getTradeHeadline } from '@/ui/trades/tradeText';
import { buildTradeTimeline } from '@/ui/trades/tradeTimeline';

export function TradeScreen({ tradeId }: { tradeId: string }) {
  const { t } = useTranslation();
  const query = useTrade(tradeId);
  const trade = query.data;
  const refreshControl = useRefreshControl(query.refetch);
  const requestSync = useRequestSync();

  // A change of state may have reserved, released or moved records of the collection.
  const state = trade?.state;
  useEffect(() => {
    if (state) void requestSync();
  }, [requestSync, state]);

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      footer={trade && trade.actions.length > 0 && <TradeActions trade={trade} />}
    >
      <Stack.Screen
        options={{
          title: t('trades.title'),
          headerRight: () => trade && <MessageButton trade={trade} />,
        }}
      />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<OrderSkeleton />}>
        {(loadedTrade) => <TradeDetails trade={loadedTrade} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function MessageButton({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openThread = useOpenThread();
  const otherUser = getOtherUser(trade);
  const listingId = trade.listing_id;
  if (!otherUser || !listingId) return null;
  return (
    <IconButton
      icon={MessagesSquare}
      accessibilityLabel={t('orders.message', { handle: otherUser.handle })}
      isDisabled={!isOnline}
      onPress={() => openThread({ listingId, counterpartyId: otherUser.id })}
    />
  );
}

/** The terms come first while they are negotiated, and the progress once they are accepted. */
function TradeDetails({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  const timeline = <Timeline steps={buildTradeTimeline(trade)} />;
  const isNegotiated = trade.state === 'proposed' || trade.state === 'countered';
  const otherUserId = getOtherUser(trade)?.id;
  return (
    <>
      <AppText role="heading" variant="title">
        {getTradeHeadline(trade)}
      </AppText>
      <ProblemBanner trade={trade} />
      <OtherUserCard trade={trade} hasMessage={isNegotiated} />
      {trade.ship_to && trade.actions.includes('ship') && (
        <AddressCard address={trade.ship_to} title={t('orders.address.title')} />
      )}
      {!isNegotiated && timeline}
      {trade.dispute && <DisputeCard dispute={trade.dispute} />}
      {trade.ratings.map((rating) => (
        <RatingCard
          key={rating.id}
          rating={rating}
          title={t(`orders.rating.${rating.ratee_id === otherUserId ? 'given' : 'received'}`, {
            handle: rating.rater.handle,
          })}
        />
      ))}
      <TradeTerms trade={trade} />
      {isNegotiated && timeline}
      <OwnAddress trade={trade} />
      <OfferHistory trade={trade} hasCurrentOffer={!isNegotiated} />
    </>
  );
}

function ProblemBanner({ trade }: { trade: Trade }) {
  const { t } = useTranslation();
  if (trade.outdated_record_ids.length > 0) {
    const remedy = trade.actions.includes('withdraw') ? 'withdraw' : 'counter';
    return (
      <Banner
        icon={CircleAlert}
        title={t('trades.outdatedBanner.title')}
        message={t(`trades.outdatedBanner.${remedy}`)}
        isError
      />
    );
  }
  if (!trade.actions.includes('pay') || trade.payment_status !== 'declined') return null;
  return (
    <Banner
      icon={CircleAlert}
      title={t('orders.declined.title')}
      message={t('orders.declined.message')}
      isError
    />
  );
}

function OtherUserCard({ trade, hasMessage }: { trade: Trade; hasMessage: boolean }) {
  const { t } = useTranslation();
  const user = getOtherUser(trade);
  const offer = trade.versions.at(-1);
  if (!user) return null;
  const rating =
    user.seller_rating === null
      ? t('orders.rating.emptyTitle')
      : t('trades.rating', { stars: user.seller_rating.toFixed(1), count: user.rating_count });
  return (
    <Card>
      <UserRow user={user} subtitle={rating} trailing={<CoverPair trade={trade} />} isCompact />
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
