import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/components/EmptyState';
import { PagedList } from '@/ui/components/PagedList';
import { useOpenDisputes } from '@/ui/moderation/dealQueries';
import { DisputeCase } from '@/ui/moderation/DisputeCase';
import { SettlementSheet } from '@/ui/moderation/SettlementSheet';

export function DisputeQueue() {
  const { t } = useTranslation();
  // The id outlasts isOpen, so that the sheet can animate out and keeps its draft.
  const [sheet, setSheet] = useState<{ disputeId: string; isOpen: boolean }>();
  return (
    <>
      <PagedList
        query={useOpenDisputes()}
        layout="cards"
        renderItem={(dispute) => (
          <DisputeCase
            dispute={dispute}
            onSettle={() => setSheet({ disputeId: dispute.id, isOpen: true })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Scale}
            title={t('orders.disputeQueue.emptyTitle')}
            message={t('orders.disputeQueue.emptyMessage')}
          />
        }
      />
      {sheet && (
        <SettlementSheet
          key={sheet.disputeId}
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
