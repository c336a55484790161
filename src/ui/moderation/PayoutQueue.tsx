import Info from 'lucide-react-native/icons/info';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { AppText } from '@/ui/components/AppText';
import { Banner } from '@/ui/components/Banner';
import { Button } from '@/ui/components/Button';
import { Card } from '@/ui/components/Card';
import { EmptyState } from '@/ui/components/EmptyState';
import { Column } from '@/ui/components/Layout';
import { PagedList } from '@/ui/components/PagedList';
import { UserRow } from '@/ui/components/UserRow';
import { formatAmount, formatShortDate, getHandleText } from '@/ui/deals/dealText';
import { ReferenceSheet } from '@/ui/deals/ReferenceSheet';
import { useDuePayouts, useRecordTransfer } from '@/ui/moderation/dealQueries';

type DuePayout = Schemas['DuePayout'];

export function PayoutQueue() {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ payout: DuePayout; isOpen: boolean }>();
  return (
    <>
      <PagedList
        query={useDuePayouts()}
        layout="cards"
        renderItem={(payout) => (
          <PayoutCard payout={payout} onRecord={() => setSheet({ payout, isOpen: true })} />
        )}
        emptyState={
          <EmptyState
            icon={Wallet}
            title={t('orders.payoutQueue.emptyTitle')}
            message={t('orders.payoutQueue.emptyMessage')}
          />
        }
      />
      {sheet && (
        <TransferSheet
          key={sheet.payout.id}
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}

function PayoutCard({ payout, onRecord }: { payout: DuePayout; onRecord: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOwn = useAccount().id === payout.recipient?.id;
  const dueSince = t('orders.earnings.dueSince', { date: formatShortDate(payout.created_at) });
  return (
    <Card>
      <AppText variant="heading">{formatAmount(payout.amount, payout.currency)}</AppText>
      {payout.recipient && <UserRow user={payout.recipient} subtitle={dueSince} isCompact />}
      <Column>
        <AppText variant="detail" color="textMuted">
          {payout.description}
        </AppText>
        <AppText selectable variant="detail">
          {payout.recipient_email}
        </AppText>
      </Column>
      {isOwn ? (
        <Banner icon={Info} message={t('orders.payoutQueue.isOwn')} />
      ) : (
        <Button
          label={t('orders.payoutQueue.record')}
          variant="secondary"
          isDisabled={!isOnline}
          onPress={onRecord}
        />
      )}
    </Card>
  );
}

interface TransferSheetProps {
  payout: DuePayout;
  isOpen: boolean;
  onClose: () => void;
}

function TransferSheet({ payout, ...sheetProps }: TransferSheetProps) {
  const { t } = useTranslation();
  return (
    <ReferenceSheet
      title={t('orders.payoutQueue.sheetTitle', {
        amount: formatAmount(payout.amount, payout.currency),
        handle: getHandleText(payout.recipient),
      })}
      label={t('orders.payoutQueue.referenceLabel')}
      hint={t('orders.payoutQueue.referenceHint')}
      requiredMessage={t('orders.payoutQueue.referenceRequired')}
      submitLabel={t('orders.payoutQueue.submit')}
      onSubmit={useRecordTransfer(payout.id).mutateAsync}
      {...sheetProps}
    />
  );
}
