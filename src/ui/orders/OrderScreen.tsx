import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { AddressCard } from '@/ui/deals/AddressCard';
import { CounterpartyRow } from '@/ui/deals/CounterpartyRow';
import { DealScreen } from '@/ui/deals/DealScreen';
import { DeclinedBanner } from '@/ui/deals/DeclinedBanner';
import { DisputeCard } from '@/ui/deals/DisputeCard';
import { Evidence } from '@/ui/deals/Evidence';
import { PartyRatings } from '@/ui/deals/RatingCard';
import { Timeline } from '@/ui/deals/Timeline';
import { AmountsCard } from '@/ui/orders/AmountsCard';
import { OrderActions } from '@/ui/orders/OrderActions';
import { OrderItem } from '@/ui/orders/OrderItem';
import { describeCounterparty, getCounterparty, getOrderHeadline } from '@/ui/orders/orderText';
import { buildOrderTimeline } from '@/ui/orders/orderTimeline';
import { OutcomeLink } from '@/ui/orders/OutcomeLink';
import { useOrder } from '@/ui/orders/queries';

type Order = Schemas['Order'];

export function OrderScreen({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <DealScreen
      title={t('orders.title')}
      query={useOrder(orderId)}
      getCounterparty={getCounterparty}
      renderActions={(order) => <OrderActions order={order} />}
    >
      {(order) => <OrderDetails order={order} />}
    </DealScreen>
  );
}

function OrderDetails({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isBuyer = order.role === 'buyer';
  const counterparty = getCounterparty(order);
  const isReversed = order.state === 'cancelled' || order.state === 'refunded';
  return (
    <>
      <AppText role="heading" variant="title">
        {getOrderHeadline(order)}
      </AppText>
      <DeclinedBanner subject={order} />
      <Card>
        <OrderItem item={order} detail={describeCounterparty(order)} />
      </Card>
      <OutcomeLink order={order} />
      <Timeline steps={buildOrderTimeline(order)} />
      {order.dispute && <DisputeCard dispute={order.dispute} />}
      {!isBuyer && <ShipTo order={order} />}
      <AmountsCard amounts={order} payout={isBuyer || isReversed ? undefined : order} />
      {counterparty && (
        <Card>
          <CounterpartyRow user={counterparty} />
        </Card>
      )}
      <PartyRatings ratings={order.ratings} counterpartyId={counterparty?.id} />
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
