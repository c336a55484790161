import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MEDIA_GRADES } from '@/core/grades';
import { getValueAtGrade } from '@/core/recordValue';
import type { MediaGrade, Valuation } from '@/core/types';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

interface GradePriceChartProps {
  valuation: Valuation;
  highlightedGrade?: MediaGrade | null;
}

const GRADES_WORST_FIRST = [...MEDIA_GRADES].reverse();
const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 3;
/** Eight labels share one line, so they shrink instead of wrapping. */
const LABEL_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.2 };

/** A release's value at each grade, as bars. Renders nothing if no grade has a price. */
export function GradePriceChart({ valuation, highlightedGrade }: GradePriceChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRounded } = useMoneyFormat();
  const bars = GRADES_WORST_FIRST.map((grade) => {
    const amount = getValueAtGrade(valuation, grade)?.amount;
    return {
      grade,
      amount: amount ?? 0,
      price: amount === undefined ? null : formatRounded(amount),
    };
  });
  const maxAmount = Math.max(...bars.map(({ amount }) => amount));
  if (maxAmount === 0) return null;

  const prices = bars
    .map(
      ({ grade, price }) =>
        `${t(`common.grade.names.${grade}`)} ${price ?? t('value.record.noPrice')}`,
    )
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('value.record.gradeChart', { prices })}
      style={styles.chart}
    >
      {bars.map(({ grade, amount, price }) => {
        const isHighlighted = grade === highlightedGrade;
        const height = Math.max(MIN_BAR_HEIGHT, (amount / maxAmount) * MAX_BAR_HEIGHT);
        return (
          <View key={grade} style={styles.column}>
            <AppText
              variant="caption"
              color={isHighlighted ? 'text' : 'textMuted'}
              style={styles.price}
              {...LABEL_PROPS}
            >
              {price ?? '—'}
            </AppText>
            <View style={[styles.bar, isHighlighted && styles.highlighted, { height }]} />
            <AppText variant="tag" {...LABEL_PROPS}>
              {grade}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs - 1 },
  price: { fontSize: 12 },
  bar: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.xs - 1,
    borderTopLeftRadius: RADIUS.cover,
    borderTopRightRadius: RADIUS.cover,
    backgroundColor: colors.border,
  },
  highlighted: { backgroundColor: colors.accent },
}));
