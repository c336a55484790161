import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { Cover } from '@/ui/components/Cover';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column, Row } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { Touchable } from '@/ui/components/Touchable';
import { formatAmount, formatShortDate, STATUS_COLORS } from '@/ui/deals/dealText';
import { useActionCount } from '@/ui/deals/queries';
import { describeCounterparty, formatDeadline, getOrderHeadline } from '@/ui/orders/orderText';
import { useOrders } from '@/ui/orders/queries';
import { SPACING } from '@/ui/tokens';

const COVER_SIZE = 56;

/** The user's purchases and sales. The server puts those that need action first. */
export function OrderList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useOrders()}
      onRefresh={useActionCount('orders').refetch}
      renderItem={(order) => <OrderRow order={order} />}
      emptyState={
        <EmptyState
          icon={Package}
          title={t('orders.list.emptyTitle')}
          message={t('orders.list.emptyMessage')}
        >
          <Button label={t('market.detail.browse')} onPress={() => router.dismissTo('/market')} />
        </EmptyState>
      }
    />
  );
}

function OrderRow({ order }: { order: Schemas['OrderSummary'] }) {
  const { t } = useTranslation();
  const status =
    order.group === 'needs_action'
      ? t(`orders.list.${order.role}Deadline`, { deadline: formatDeadline(order) })
      : getOrderHeadline(order);
  return (
    <Touchable onPress={() => router.push(`/order/${order.id}`)}>
      <Row gap="md" style={styles.row}>
        <Cover source={order} size={COVER_SIZE} />
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {order.title}
          </AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={1}>
            {joinDetails([formatShortDate(order.created_at), describeCounterparty(order)])}
          </AppText>
          <Row isWrapping style={styles.statusLine}>
            <AppText variant="detailStrong" color={STATUS_COLORS[order.group]}>
              {status}
            </AppText>
            <AppText variant="bodyStrong">{formatAmount(order.total, order.currency)}</AppText>
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm + 2 },
  statusLine: { justifyContent: 'space-between', rowGap: 0 },
});
