import type { Schemas } from '@/core/types';
import { ListCard } from '@/ui/components/Card';
import { formatCollectorReason } from '@/ui/discover/formatReason';
import { NoCollectors } from '@/ui/discover/NoSuggestions';
import { CollectorRow } from '@/ui/profile/CollectorRow';

interface CollectorSuggestionListProps {
  collectors: readonly Schemas['CollectorSuggestion'][];
}

export function CollectorSuggestionList({ collectors }: CollectorSuggestionListProps) {
  if (collectors.length === 0) return <NoCollectors />;
  return (
    <ListCard>
      {collectors.map(({ user, reason }) => (
        <CollectorRow
          key={user.id}
          user={user}
          subtitle={formatCollectorReason(reason)}
          isFollowing={false}
        />
      ))}
    </ListCard>
  );
}
