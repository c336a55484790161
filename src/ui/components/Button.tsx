import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles, useColors } from '@/ui/theme';
import { type ColorName, RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'background',
  secondary: 'text',
  plain: 'accentText',
  destructive: 'danger',
};
const COMPACT_HEIGHT = 38;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      hitSlop={isCompact ? (TOUCH_TARGET - COMPACT_HEIGHT) / 2 : undefined}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isBusy && <Icon icon={icon} color={labelColor} size={isCompact ? 17 : 20} />}
      <AppText
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        color={labelColor}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: TOUCH_TARGET + 2,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: SPACING.md },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  plain: {},
  destructive: {},
  label: { flexShrink: 1, textAlign: 'center' },
}));
