import Flame from 'lucide-react-native/icons/flame';

import { Icon } from '@/ui/components/Icon';

export function StreakFlame({ size, isActive }: { size: number; isActive: boolean }) {
  return (
    <Icon
      icon={Flame}
      size={size}
      color={isActive ? 'accentText' : 'textMuted'}
      fill={isActive ? 'accent' : undefined}
    />
  );
}
