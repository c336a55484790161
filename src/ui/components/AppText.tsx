import { Text, type TextProps } from 'react-native';

import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '@/ui/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
