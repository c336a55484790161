import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { Card, Separator } from '@/ui/components/Card';
import { Evidence } from '@/ui/deals/Evidence';

export function DisputeCard({ dispute }: { dispute: Schemas['Dispute'] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Evidence
        title={t('orders.dispute.openedBy', { handle: dispute.opener.handle })}
        text={dispute.reason}
        photos={dispute.photos}
      />
      {!!dispute.settlement_note && (
        <>
          <Separator />
          <Evidence title={t('orders.dispute.decision')} text={dispute.settlement_note} />
        </>
      )}
    </Card>
  );
}
