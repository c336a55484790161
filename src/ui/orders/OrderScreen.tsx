import { router, Stack } from 'expo-router';
import Disc3 from 'lucide-react-native/icons/disc-3';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { OfflineBanner } from '@/ui/components/Banner';
import { Card, ListCard } from '@/ui/components/Card';
import { ListRow } from '@/ui/components/ListRow';
import { QueryContent } from '@/ui/components/QueryContent';
import { ScrollScreen } from '@/ui/components/Screen';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { AddressCard } from '@/ui/orders/AddressCard';
import { AmountsCard } from '@/ui/orders/AmountsCard';
import { DeclinedBanner } from '@/ui/orders/DeclinedBanner';
import { DisputeCard } from '@/ui/orders/DisputeCard';
import { Evidence } from '@/ui/orders/Evidence';
import { MessageButton } from '@/ui/orders/MessageButton';
import { OrderActions } from '@/ui/orders/OrderActions';
import { OrderItem } from '@/ui/orders/OrderItem';
import { OrderSkeleton } from '@/ui/orders/OrderSkeleton';
import { describeCounterparty, getCounterparty, getHeadline } from '@/ui/orders/orderText';
import { buildOrderTimeline } from '@/ui/orders/orderTimeline';
import { useOrder } from '@/ui/orders/queries';
import { PartyRatings } from '@/ui/orders/RatingCard';
import { Timeline } from '@/ui/orders/Timeline';
import { useSyncOnStateChange } from '@/ui/orders/useSyncOnStateChange';

type Order = Schemas['Order'];

export function OrderScreen({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const query = useOrder(orderId);
  const order = query.data;
  const refreshControl = useRefreshControl(query.refetch);
  useSyncOnStateChange(order?.state);

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      footer={order && order.actions.length > 0 && <OrderActions order={order} />}
    >
      <Stack.Screen
        options={{
          title: t('orders.title'),
          headerRight: () =>
            order && (
              <MessageButton listingId={order.listing_id} counterparty={getCounterparty(order)} />
            ),
        }}
      />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<OrderSkeleton />}>
        {(loadedOrder) => <OrderDetails order={loadedOrder} />}
      </QueryContent>
    </ScrollScreen>
  );
}

function OrderDetails({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isBuyer = order.role === 'buyer';
  const isReversed = order.state === 'cancelled' || order.state === 'refunded';
  return (
    <>
      <AppText role="heading" variant="title">
        {getHeadline(order)}
      </AppText>
      <DeclinedBanner subject={order} />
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
      <PartyRatings ratings={order.ratings} counterpartyId={getCounterparty(order)?.id} />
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
