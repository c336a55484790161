import { View, type ViewProps } from 'react-native';

import { SPACING } from '@/ui/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps) {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} {...props} />
  );
}

/** Lays its children out side by side, vertically centred. */
export function Row({
  gap = 'sm',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }) {
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <Column
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap }, style]}
      {...props}
    />
  );
}
