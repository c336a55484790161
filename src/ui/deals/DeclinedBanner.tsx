import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { Banner } from '@/ui/components/Banner';

/** Renders only for a user whose last payment was declined and who can still pay. */
export function DeclinedBanner({ subject }: { subject: Schemas['Order'] | Schemas['Trade'] }) {
  const { t } = useTranslation();
  if (!subject.actions.includes('pay') || subject.payment_status !== 'declined') return null;
  return (
    <Banner
      icon={CircleAlert}
      title={t('orders.declined.title')}
      message={t('orders.declined.message')}
      isError
    />
  );
}
