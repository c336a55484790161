import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { AppText } from '@/ui/components/AppText';
import { FieldError } from '@/ui/components/FieldError';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/ui/tokens';

interface SelectFieldProps {
  label: string;
  /** The name of the chosen option, if there is one. */
  valueText?: string | null;
  placeholder: string;
  error?: string;
  onPress: () => void;
}

/** A form field that shows a choice. `onPress` opens its picker. */
export function SelectField({ label, valueText, placeholder, error, onPress }: SelectFieldProps) {
  const styles = useStyles();
  const text = valueText || placeholder;
  return (
    <Column gap="xs">
      <AppText variant="detailStrong">{label}</AppText>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[styles.box, !!error && styles.invalid]}
      >
        <AppText color={valueText ? 'text' : 'textMuted'} style={styles.text}>
          {text}
        </AppText>
        <Icon icon={ChevronDown} color="textMuted" />
      </Touchable>
      <FieldError message={error} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
}));
