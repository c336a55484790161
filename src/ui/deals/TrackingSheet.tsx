import { useTranslation } from 'react-i18next';

import { ReferenceSheet, type ReferenceSheetProps } from '@/ui/deals/ReferenceSheet';

export function TrackingSheet(props: Pick<ReferenceSheetProps, 'isOpen' | 'onClose' | 'onSubmit'>) {
  const { t } = useTranslation();
  return (
    <ReferenceSheet
      title={t('orders.tracking.title')}
      label={t('orders.tracking.label')}
      hint={t('orders.tracking.hint')}
      requiredMessage={t('orders.tracking.required')}
      submitLabel={t('orders.tracking.submit')}
      {...props}
    />
  );
}
