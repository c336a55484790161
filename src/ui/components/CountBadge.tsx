import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for 0. Its parent's accessibility label should state the count. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="tag" color="onAccent">
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
