import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { ScrollScreen } from '@/ui/components/Screen';
import { goBack } from '@/ui/navigation/goBack';

/** Takes the place of a proposal or counter form that the server would refuse. */
export function ClosedToOffers({ reason }: { reason: string }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState icon={ArrowLeftRight} title={t('trades.form.unavailableTitle')} message={reason}>
        <Button label={t('common.back')} variant="secondary" onPress={goBack} />
      </EmptyState>
    </ScrollScreen>
  );
}
