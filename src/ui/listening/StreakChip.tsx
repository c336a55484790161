import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Touchable } from '@/ui/components/Touchable';
import { StreakFlame } from '@/ui/listening/StreakFlame';
import { useStreak } from '@/ui/listening/useStreak';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

const CHIP_HEIGHT = 40;

/** Shows the current streak and opens Listening. */
export function StreakChip() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentDays } = useStreak();
  return (
    <Touchable
      aria-label={t('listening.chipLabel', { count: currentDays })}
      hitSlop={(TOUCH_TARGET - CHIP_HEIGHT) / 2}
      onPress={() => router.push('/listening')}
      style={styles.chip}
    >
      <StreakFlame size={18} isActive={currentDays > 0} />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
        {formatNumber(currentDays)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
