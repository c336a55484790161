import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { Button } from '@/ui/components/Button';
import { IconButton } from '@/ui/components/IconButton';
import { playHaptic } from '@/ui/haptics';
import { useFollowing } from '@/ui/profile/queries';

interface FollowButtonProps {
  handle: string;
  isFollowing: boolean;
  isCompact?: boolean;
}

/** Follows or unfollows `handle`. Renders nothing for the signed-in user's own handle. */
export function FollowButton({ handle, isFollowing, isCompact = true }: FollowButtonProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isOn, setIsOn] = useFollowing(handle, isFollowing);
  const isNarrow = useIsNarrow();
  if (handle === account.handle) return null;

  const buttonProps = {
    accessibilityLabel: t(`profiles.follow.${isOn ? 'unfollow' : 'follow'}Label`, { handle }),
    variant: isOn ? 'secondary' : 'primary',
    isDisabled: !isOnline,
    onPress() {
      playHaptic('selection');
      setIsOn(!isOn);
    },
  } as const;
  // A label would leave too little of a narrow row for the handle.
  if (isCompact && isNarrow) {
    return <IconButton {...buttonProps} icon={isOn ? UserCheck : UserPlus} />;
  }
  const label = t(isOn ? 'profiles.follow.following' : 'profiles.follow.follow');
  return <Button {...buttonProps} label={label} isCompact={isCompact} />;
}
