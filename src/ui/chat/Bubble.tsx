import { View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

export const BUBBLE_RADIUS = 18;

interface BubbleProps {
  text: string;
  tone: 'other' | 'own' | 'sending' | 'failed';
  /** The last bubble of a group is round below. The others stack against the next one. */
  endsGroup?: boolean;
}

export function Bubble({ text, tone, endsGroup = true }: BubbleProps) {
  const styles = useStyles();
  const isOther = tone === 'other';
  const bottomRadius = endsGroup ? BUBBLE_RADIUS : RADIUS.cover;
  const corners = isOther
    ? { borderTopLeftRadius: RADIUS.cover, borderBottomLeftRadius: bottomRadius }
    : { borderTopRightRadius: RADIUS.cover, borderBottomRightRadius: bottomRadius };
  return (
    <View style={[styles.bubble, styles[tone], corners]}>
      <AppText color={tone === 'own' ? 'background' : 'text'}>{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md + 1,
    paddingVertical: SPACING.sm + 1,
    borderRadius: BUBBLE_RADIUS,
    borderWidth: 1,
  },
  other: { borderColor: colors.border, backgroundColor: colors.surface },
  own: { borderColor: colors.text, backgroundColor: colors.text },
  sending: { borderColor: colors.borderStrong, backgroundColor: colors.surfaceMuted },
  failed: { borderColor: colors.danger, backgroundColor: colors.surface },
}));
