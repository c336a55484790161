import { router, Stack } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Disc3 from 'lucide-react-native/icons/disc-3';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useRequestSync } from '@/hooks/useSync';
import { useIsOnline } from '@/providers/SessionProvider';
import { useOpenThread } from '@/ui/chat/useOpenThread';
import { AppText } from '@/ui/components/AppText';
import { Banner, OfflineBanner } from '@/ui/components/Banner';
import { Card, ListCard } from '@/ui/components/Card';
import { IconButton } from '@/ui/components/IconButton';
import { ListRow } from '@/ui/components/ListRow';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { AddressCard } from '@/ui/orders/AddressCard';
import { AmountsCard } from '@/ui/orders/AmountsCard';
import { DisputeCard } from '@/ui/orders/DisputeCard';
import { Evidence } from '@/ui/orders/Evidence';
import { OrderActions } from '@/ui/orders/OrderActions';
import { OrderItem } from '@/ui/orders/OrderItem';
import { OrderSkeleton } from '@/ui/orders/OrderSkeleton';
import { describeCounterparty, getCounterparty, getHeadline } from '@/ui/orders/orderText';
import { buildOrderTimeline } from '@/ui/orders/orderTimeline';
import { useOrder } from '@/ui/orders/queries';
import { RatingCard } from '@/ui/orders/RatingCard';
import { Timeline } from '@/ui/orders/Timeline';

type Order = Schemas['Order'];

export function OrderScreen({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const order = query.data;
  const refreshControl = useRefreshControl(query.refetch);
  const requestSync = useRequestSync();

  // A change of state may have reserved, released or moved a record of the collection.
  const state = order?.state;
  useEffect(() => {
    if (state) void requestSync();
  }, [requestSync, state]);

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      footer={order && order.actions.length > 0 && <OrderActions order={order} />}
    >
      <Stack.Screen
        options={{
          title: t('orders.title'),
          headerRight: () => order && <MessageButton order={order} />,
        }}
      />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<OrderSkeleton />}>
        {(loadedOrder) => <OrderDetails order={loadedOrder} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function MessageButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openThread = useOpenThread();
  const counterparty = getCounterparty(order);
  const listingId = order.listing_id;
  if (!counterparty || !listingId) return null;
  return (
    <IconButton
      icon={MessagesSquare}
      accessibilityLabel={t('orders.message', { handle: counterparty.handle })}
      isDisabled={!isOnline}
      onPress={() => openThread({ listingId, counterpartyId: counterparty.id })}
    />
  );
}

function OrderDetails({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isBuyer = order.role === 'buyer';
  const isReversed = order.state === 'cancelled' || order.state === 'refunded';
  const counterpartyId = getCounterparty(order)?.id;
  return (
    <>
      <AppText role="heading" variant="title">
        {getHeadline(order)}
      </AppText>
      {order.actions.includes('pay') && order.payment_status === 'declined' && (
        <Banner
          icon={CircleAlert}
          title={t('orders.declined.title')}
          message={t('orders.declined.message')}
          isError
        />
      )}
      <Card>
        <OrderItem item={order} detail={describeCounterparty(order)} />
      </Card>
      {isBuyer && order.buyer_record_id && (
        <ListCard>
          <ListRow
            icon={Disc3}
            title={t('orders.openRecord')}
            onPress={() => router.push(`/record/${order.buyer_record_id}`)}
          />
        </ListCard>
      )}
      <Timeline steps={buildOrderTimeline(order)} />
      {order.dispute && <DisputeCard dispute={order.dispute} />}
      {!isBuyer && <ShipTo order={order} />}
      <AmountsCard amounts={order} payout={isBuyer || isReversed ? undefined : order} />
      {order.ratings.map((rating) => (
        <RatingCard
          key={rating.id}
          rating={rating}
          title={t(`orders.rating.${rating.ratee_id === counterpartyId ? 'given' : 'received'}`, {
            handle: rating.rater.handle,
          })}
        />
      ))}
      {isBuyer && <ShipTo order={order} />}
      {order.photos.length > 0 && (
        <Card>
          <Evidence title={t('orders.listed')} text={order.condition_notes} photos={order.photos} />
        </Card>
      )}
    </>
  );
}

function ShipTo({ order }: { order: Order }) {
  const { t } = useTranslation();
  return order.ship_to && <AddressCard address={order.ship_to} title={t('orders.address.title')} />;
}
