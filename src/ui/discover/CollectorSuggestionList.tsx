import type { Schemas } from '@/core/types';
import { ListCard } from '@/ui/components/Card';
import { UserRow } from '@/ui/components/UserRow';
import { formatCollectorReason } from '@/ui/discover/formatReason';
import { NoCollectors } from '@/ui/discover/NoSuggestions';
import { FollowButton } from '@/ui/profile/FollowButton';

interface CollectorSuggestionListProps {
  collectors: readonly Schemas['CollectorSuggestion'][];
}

export function CollectorSuggestionList({ collectors }: CollectorSuggestionListProps) {
  if (collectors.length === 0) return <NoCollectors />;
  return (
    <ListCard>
      {collectors.map(({ user, reason }) => (
        <UserRow
          key={user.id}
          user={user}
          subtitle={formatCollectorReason(reason)}
          trailing={<FollowButton handle={user.handle} isFollowing={false} />}
        />
      ))}
    </ListCard>
  );
}
