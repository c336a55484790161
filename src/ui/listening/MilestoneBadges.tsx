import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type Milestone, MILESTONES } from '@/core/milestones';
import type { Streak } from '@/core/streak';
import { formatNumber } from '@/i18n/format';
import { AppText } from '@/ui/components/AppText';
import { Card } from '@/ui/components/Card';
import { Touchable } from '@/ui/components/Touchable';
import { openMilestone } from '@/ui/listening/useMilestoneCelebration';
import { useStreak } from '@/ui/listening/useStreak';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

const BADGE_SIZE = 60;
const RING_WIDTH = 4;
const RING = { cx: BADGE_SIZE / 2, cy: BADGE_SIZE / 2, r: (BADGE_SIZE - RING_WIDTH) / 2 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** Solid once reached. Until then, a ring shows the current streak's progress. */
function MilestoneBadge({ milestone, streak }: { milestone: Milestone; streak: Streak }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isReached = streak.longestDays >= milestone;
  const fraction = isReached ? 1 : streak.currentDays / milestone;
  const textProps = {
    color: isReached ? 'onAccent' : 'textMuted',
    allowFontScaling: false,
  } as const;
  return (
    <Touchable
      aria-label={t(`listening.milestone.${isReached ? 'reached' : 'pending'}Label`, {
        dayCount: milestone,
      })}
      onPress={() => openMilestone(milestone)}
      style={styles.badge}
    >
      <View style={styles.ring}>
        <Svg width={BADGE_SIZE} height={BADGE_SIZE}>
          <Circle {...RING} fill="none" stroke={colors.surfaceMuted} strokeWidth={RING_WIDTH} />
          <Circle
            {...RING}
            fill={isReached ? colors.accent : 'none'}
            stroke={colors.accent}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
          />
        </Svg>
      </View>
      <AppText variant="heading" style={styles.number} {...textProps}>
        {formatNumber(milestone)}
      </AppText>
      <AppText variant="tag" style={styles.unit} {...textProps}>
        {t('listening.milestone.unit')}
      </AppText>
    </Touchable>
  );
}

export function MilestoneBadges() {
  const streak = useStreak();
  return (
    <Card style={styles.card}>
      {MILESTONES.map((milestone) => (
        <MilestoneBadge key={milestone} milestone={milestone} streak={streak} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', justifyContent: 'space-around', gap: 0, padding: SPACING.md },
  badge: { width: BADGE_SIZE, height: BADGE_SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  number: { lineHeight: 22 },
  unit: { marginTop: -SPACING.xs },
});
