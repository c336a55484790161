import { useTranslation } from 'react-i18next';

import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { useCollectionValue } from '@/ui/value/useCollectionValue';

/** The collection's total, or a dash while no record has a value. */
export function TotalText({ variant = 'display' }: { variant?: 'display' | 'title' }) {
  const { t } = useTranslation();
  const { formatRounded } = useMoneyFormat();
  const { total, valuedCount } = useCollectionValue();
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      aria-label={valuedCount > 0 ? undefined : t('common.price.noValueLabel')}
    >
      {valuedCount > 0 ? formatRounded(total) : '—'}
    </AppText>
  );
}
