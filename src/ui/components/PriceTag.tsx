import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordValue } from '@/core/recordValue';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { AppText } from '@/ui/components/AppText';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

interface PriceTagProps {
  value: RecordValue | null;
  size?: 'small' | 'medium' | 'large';
  /** Shows the cents of an amount that has any, as an asking price must. */
  isExact?: boolean;
}

const TEXT_VARIANTS = { small: 'price', medium: 'heading', large: 'title' } as const;

/** Orange for a community value or an asking price, muted for an estimate, a dash for none. */
export function PriceTag({ value, size = 'small', isExact }: PriceTagProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatExact, formatRounded } = useMoneyFormat();
  const tagStyle = [styles.tag, size === 'large' && styles.large];

  if (!value) {
    return (
      <View accessible aria-label={t('common.price.noValueLabel')} style={tagStyle}>
        <AppText variant={TEXT_VARIANTS[size]} color="textMuted">
          —
        </AppText>
      </View>
    );
  }
  const amount = (isExact && value.amount % 100 ? formatExact : formatRounded)(value.amount);
  return (
    <View
      accessible
      aria-label={value.isEstimate ? t('common.price.estimateLabel', { amount }) : amount}
      style={[tagStyle, !value.isEstimate && styles.accent]}
    >
      <AppText
        variant={TEXT_VARIANTS[size]}
        color={value.isEstimate ? 'text' : 'onAccent'}
        numberOfLines={1}
      >
        {amount}
        {value.isEstimate && (
          <AppText variant={size === 'small' ? 'tag' : 'detailStrong'} style={styles.suffix}>
            {' '}
            {t('common.price.estimate')}
          </AppText>
        )}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.surfaceMuted,
  },
  large: { paddingHorizontal: SPACING.sm + 2 },
  accent: { backgroundColor: colors.accent },
  suffix: { letterSpacing: 0 },
}));
