import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/core/types';
import { AppText } from '@/ui/components/AppText';
import { ListCard } from '@/ui/components/Card';
import { Row } from '@/ui/components/Layout';
import { formatAmount } from '@/ui/deals/dealText';
import { SPACING } from '@/ui/tokens';

type Order = Schemas['Order'];

interface AmountsCardProps {
  amounts: Pick<Order, 'item_price' | 'shipping' | 'total' | 'currency'>;
  /** The seller's side of the total. */
  payout?: Pick<Order, 'fee' | 'seller_payout'>;
}

function AmountRow({ label, value, isSum }: { label: string; value: string; isSum?: boolean }) {
  return (
    <Row accessible aria-label={`${label} ${value}`} style={styles.row}>
      <AppText variant={isSum ? 'bodyStrong' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </Row>
  );
}

export function AmountsCard({ amounts, payout }: AmountsCardProps) {
  const { t } = useTranslation();
  const format = (amount: string) => formatAmount(amount, amounts.currency);
  return (
    <ListCard>
      <AmountRow label={t('orders.amounts.item')} value={format(amounts.item_price)} />
      <AmountRow label={t('orders.amounts.shipping')} value={format(amounts.shipping)} />
      <AmountRow label={t('orders.amounts.total')} value={format(amounts.total)} isSum />
      {payout && <AmountRow label={t('orders.amounts.fee')} value={`−${format(payout.fee)}`} />}
      {payout && (
        <AmountRow label={t('orders.amounts.payout')} value={format(payout.seller_payout)} isSum />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  label: { flex: 1 },
});
