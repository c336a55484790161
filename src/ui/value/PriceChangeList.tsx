import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MediaGrade } from '@/core/types';
import { listGradePriceChanges } from '@/core/valueHistory';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { Separator } from '@/ui/components/Card';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { SPACING } from '@/ui/tokens';
import { AmountRow } from '@/ui/value/AmountRow';
import { ChangeText } from '@/ui/value/ChangeText';
import { formatUtcDate } from '@/ui/value/format';
import { usePriceChanges } from '@/ui/value/queries';

/** The latest change of a release's price at `grade`, which expands to the earlier ones. */
export function PriceChangeList({ releaseId, grade }: { releaseId: number; grade: MediaGrade }) {
  const { t } = useTranslation();
  const { formatExact } = useMoneyFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = listGradePriceChanges(usePriceChanges(releaseId).data?.results ?? [], grade);
  const [latestChange] = changes;
  if (!latestChange) return null;

  return (
    <>
      <Separator />
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={SPACING.lg}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <AmountRow label={t('value.record.priceChanges', { grade })}>
          {!isExpanded && <ChangeText amount={latestChange.amount - latestChange.previousAmount} />}
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
        </AmountRow>
      </Touchable>
      {isExpanded && (
        <Column gap="sm">
          {changes.map(({ date, amount, previousAmount }) => (
            <AmountRow key={date} label={formatUtcDate(date)}>
              <ChangeText amount={amount - previousAmount} variant="detail" />
              <AppText variant="detailStrong" style={styles.price}>
                {formatExact(amount)}
              </AppText>
            </AmountRow>
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ price: { minWidth: 64, textAlign: 'right' } });
