import { CountBadge } from '@/ui/components/CountBadge';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, TOUCH_TARGET } from '@/ui/tokens';

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled,
  badgeCount = 0,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon icon={icon} size={22} color={variant === 'primary' ? 'background' : 'text'} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.borderStrong },
  plain: {},
  badge: { position: 'absolute', top: 4, left: TOUCH_TARGET / 2 + 2 },
}));
