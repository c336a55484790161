import { View } from 'react-native';

import { createThemedStyles, useColors } from '@/ui/theme';
import { type ColorName, RADIUS } from '@/ui/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, accessibilityLabel, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  fill: { height: 8, borderRadius: RADIUS.pill },
}));
