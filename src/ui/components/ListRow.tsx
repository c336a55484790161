import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '@/ui/components/AppText';
import { Icon, type IconComponent } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { useColors } from '@/ui/theme';
import { SPACING, TOUCH_TARGET } from '@/ui/tokens';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** True by default above a subtitle. */
  isTitleBold?: boolean;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Bold text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Makes the row one option of a single choice. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  isTitleBold = !!subtitle,
  icon,
  leading,
  value,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textMuted" />,
  isDestructive,
  isDisabled,
  isChecked,
}: ListRowProps) {
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} />}
      {leading}
      <Column isFlexible>
        <AppText variant={isTitleBold ? 'bodyStrong' : 'body'} color={color}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="detail" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {!!value && (
        <AppText variant="bodyStrong" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ true: colors.accent, false: colors.borderStrong }}
          thumbColor="white"
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm + 2,
  },
  value: { maxWidth: '60%', textAlign: 'right' },
});
