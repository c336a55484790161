import { View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Touchable } from '@/ui/components/Touchable';
import { playHaptic } from '@/ui/haptics';
import { createThemedStyles, useIsDark } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** More segments than this are sized by their labels, since equal widths wrap at 320 pt. */
const MAX_EQUAL_SEGMENT_COUNT = 3;

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedStyle = useIsDark() ? styles.selectedInDark : styles.selected;
  const widthStyle =
    options.length > MAX_EQUAL_SEGMENT_COUNT ? styles.labelWidth : styles.equalWidth;
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 7, bottom: 7 }}
            style={[styles.segment, widthStyle, isSelected && selectedStyle]}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          >
            <AppText
              variant="detailStrong"
              color={isSelected ? 'text' : 'textMuted'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1 },
  label: { textAlign: 'center' },
  segment: {
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.surface },
  // The dark surface is too close to the track's colour to mark a selection.
  selectedInDark: { borderColor: colors.borderStrong, backgroundColor: colors.border },
}));
