import type { Schemas } from '@/core/types';
import { UserRow } from '@/ui/components/UserRow';
import { FollowButton } from '@/ui/profile/FollowButton';

interface CollectorRowProps {
  user: Schemas['UserSummary'];
  subtitle: string;
  isFollowing: boolean;
}

/** A row of a ListCard, with a Follow button. */
export function CollectorRow({ user, subtitle, isFollowing }: CollectorRowProps) {
  return (
    <UserRow
      user={user}
      subtitle={subtitle}
      trailing={<FollowButton key={user.id} handle={user.handle} isFollowing={isFollowing} />}
    />
  );
}
