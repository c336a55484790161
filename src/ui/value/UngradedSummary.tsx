import { useTranslation } from 'react-i18next';

import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { Column } from '@/ui/components/Layout';
import { formatValueRange } from '@/ui/value/format';
import { useCollectionValue } from '@/ui/value/useCollectionValue';

/** How many records lack a grade, and the range that they would add to the total. */
export function UngradedSummary() {
  const { t } = useTranslation();
  const money = useMoneyFormat();
  const { ungradedCount, ungradedRange } = useCollectionValue();
  return (
    <Column>
      <AppText variant="detailStrong">
        {t('value.ungraded.count', { count: ungradedCount })}
      </AppText>
      {ungradedRange && (
        <AppText variant="caption" color="textMuted">
          {t('value.ungraded.range', { range: formatValueRange(ungradedRange, money) })}
        </AppText>
      )}
    </Column>
  );
}
