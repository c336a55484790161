import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { Banner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Card, Separator } from '@/ui/components/Card';
import { UserRow } from '@/ui/components/UserRow';
import { formatAmount, formatShortDate } from '@/ui/deals/dealText';
import { Evidence } from '@/ui/deals/Evidence';
import { DisputedTrade } from '@/ui/moderation/DisputedTrade';
import { OrderItem } from '@/ui/orders/OrderItem';

interface DisputeCaseProps {
  dispute: Schemas['OpenDispute'];
  onSettle: () => void;
}

/** Everything that a moderator needs to settle one dispute. */
export function DisputeCase({ dispute, onSettle }: DisputeCaseProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openedBy = t('orders.dispute.openedBy', { handle: dispute.opener.handle });
  return (
    <Card role="group">
      {dispute.order && <DisputedOrder order={dispute.order} />}
      {dispute.trade && <DisputedTrade trade={dispute.trade} />}
      <Separator />
      <Evidence
        title={joinDetails([openedBy, formatShortDate(dispute.created_at)])}
        text={dispute.reason}
        photos={dispute.photos}
      />
      {dispute.is_party ? (
        <Banner icon={Info} message={t('orders.disputeQueue.isParty')} />
      ) : (
        <Button label={t('orders.disputeQueue.settle')} isDisabled={!isOnline} onPress={onSettle} />
      )}
    </Card>
  );
}

function DisputedOrder({ order }: { order: Schemas['DisputedOrder'] }) {
  const { t } = useTranslation();
  return (
    <>
      <OrderItem item={order} detail={formatAmount(order.total, order.currency)} />
      {(['buyer', 'seller'] as const).map(
        (role) =>
          order[role] && (
            <UserRow
              key={role}
              user={order[role]}
              subtitle={t(`orders.disputeQueue.${role}`)}
              isCompact
            />
          ),
      )}
      <AppText selectable variant="detail" color="textMuted">
        {joinDetails([
          t('orders.disputeQueue.shipped', { date: formatShortDate(order.shipped_at) }),
          t('orders.timeline.tracking', { tracking: order.tracking }),
        ])}
      </AppText>
      <Separator />
      <Evidence title={t('orders.listed')} text={order.condition_notes} photos={order.photos} />
    </>
  );
}
