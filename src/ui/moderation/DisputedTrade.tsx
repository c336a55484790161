import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Separator } from '@/ui/components/Card';
import { Column } from '@/ui/components/Layout';
import { formatShortDate, getHandleText } from '@/ui/deals/dealText';
import { TopUpRow, TradeRecordRow } from '@/ui/trades/TradeRecordRow';
import { findParty, getSide, OTHER_ROLES, type TradeRole } from '@/ui/trades/tradeSides';

type TradeOverview = Schemas['TradeOverview'];

/** For a moderator: what each party owes, and how far their parcel got. */
export function DisputedTrade({ trade }: { trade: TradeOverview }) {
  return (
    <>
      <DisputedSide trade={trade} role="proposer" />
      <Separator />
      <DisputedSide trade={trade} role="receiver" />
    </>
  );
}

function DisputedSide({ trade, role }: { trade: TradeOverview; role: TradeRole }) {
  const { t } = useTranslation();
  const { records, topUp } = getSide(trade.terms, role);
  const sender = findParty(trade, role);
  const receivedAt = findParty(trade, OTHER_ROLES[role])?.received_at;
  return (
    <Column>
      <AppText role="heading" variant="bodyStrong">
        {t('trades.gives', { handle: getHandleText(trade[role]) })}
      </AppText>
      <AppText selectable variant="detail" color={sender?.shipped_at ? 'textMuted' : 'danger'}>
        {sender?.shipped_at
          ? joinDetails([
              t('orders.disputeQueue.shipped', { date: formatShortDate(sender.shipped_at) }),
              t('orders.timeline.tracking', { tracking: sender.tracking }),
              receivedAt && t('trades.overview.received', { date: formatShortDate(receivedAt) }),
            ])
          : t('trades.overview.notShipped')}
      </AppText>
      {records.map((record) => (
        <TradeRecordRow key={record.record_id} record={record} />
      ))}
      {topUp > 0 && <TopUpRow terms={trade.terms} />}
    </Column>
  );
}
