import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { joinDetails } from '@/i18n/format';
import { useApi } from '@/providers/SessionProvider';
import { unwrap } from '@/services/api/client';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column, Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { PagedList } from '@/ui/components/PagedList';
import { formatAmount, formatShortDate } from '@/ui/deals/dealText';

export function EarningsList() {
  const { t } = useTranslation();
  const api = useApi();
  const payouts = usePagedQuery(['payouts', 'list'], (cursor) =>
    unwrap(api.GET('/payouts', { params: { query: { cursor } } })),
  );
  const totals = useQuery({
    queryKey: ['payouts', 'totals'],
    queryFn: () => unwrap(api.GET('/payouts/totals')),
  });
  return (
    <PagedList
      query={payouts}
      onRefresh={totals.refetch}
      header={totals.data?.map((total) => (
        <TotalsCard key={total.currency} total={total} />
      ))}
      renderItem={(payout) => <PayoutRow payout={payout} />}
      emptyState={
        <EmptyState
          icon={Wallet}
          title={t('orders.earnings.emptyTitle')}
          message={t('orders.earnings.emptyMessage')}
        />
      }
    />
  );
}

function TotalsCard({ total }: { total: Schemas['PayoutTotal'] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="xl" isWrapping>
        {(['due', 'paid'] as const).map((name) => (
          <Column key={name} accessible>
            <AppText variant="detail" color="textMuted">
              {t(`orders.earnings.${name}`)}
            </AppText>
            <AppText variant="title" color={name === 'due' ? 'text' : 'textMuted'}>
              {formatAmount(total[name], total.currency)}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="detail" color="textMuted">
        {t('orders.earnings.explanation')}
      </AppText>
    </Card>
  );
}

function PayoutRow({ payout }: { payout: Schemas['Payout'] }) {
  const { t } = useTranslation();
  const status = payout.paid_at
    ? t('orders.earnings.paidOn', { date: formatShortDate(payout.paid_at) })
    : t('orders.earnings.dueSince', { date: formatShortDate(payout.created_at) });
  return (
    <ListRow
      title={formatAmount(payout.amount, payout.currency)}
      subtitle={`${joinDetails([status, payout.transfer_reference])}\n${payout.description}`}
      onPress={() => router.push(`/${payout.subject_kind}/${payout.subject_id}`)}
    />
  );
}
