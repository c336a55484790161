import type { LucideIcon } from 'lucide-react-native';

import { useColors } from '@/ui/theme';
import type { ColorName } from '@/ui/tokens';

/** Import each icon from its own module, `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text', fill }: IconProps) {
  const colors = useColors();
  return (
    <Glyph aria-hidden size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} />
  );
}
