import { AppText } from '@/ui/components/AppText';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { playHaptic } from '@/ui/haptics';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  trailingIcon?: IconComponent;
}

export function Chip({ label, isSelected, onPress, role = 'checkbox', trailingIcon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={SPACING.xs}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <AppText variant="detailStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: 40,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
}));
