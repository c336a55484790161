import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { Button } from '@/ui/components/Button';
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
  if (handle === account.handle) return null;
  return (
    <Button
      label={t(isOn ? 'profiles.follow.following' : 'profiles.follow.follow')}
      accessibilityLabel={t(`profiles.follow.${isOn ? 'unfollow' : 'follow'}Label`, { handle })}
      variant={isOn ? 'secondary' : 'primary'}
      isCompact={isCompact}
      isDisabled={!isOnline}
      onPress={() => {
        playHaptic('selection');
        setIsOn(!isOn);
      }}
    />
  );
}
