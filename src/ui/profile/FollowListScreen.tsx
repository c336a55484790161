import { Stack } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/ui/components/EmptyState';
import { PagedList } from '@/ui/components/PagedList';
import { formatGenres } from '@/ui/discover/formatReason';
import { CollectorRow } from '@/ui/profile/CollectorRow';
import { FindCollectorsButton } from '@/ui/profile/FindCollectorsButton';
import { type FollowListKind, useFollowList } from '@/ui/profile/queries';

export function FollowListScreen({ handle, kind }: { handle: string; kind: FollowListKind }) {
  const { t } = useTranslation();
  const entries = useFollowList(handle, kind);
  return (
    <>
      <Stack.Screen options={{ title: t(`profiles.${kind}.title`) }} />
      <PagedList
        query={entries}
        renderItem={({ user, is_following: isFollowing }) => (
          <CollectorRow
            user={user}
            subtitle={formatGenres(user.genres)}
            isFollowing={isFollowing}
          />
        )}
        emptyState={
          <EmptyState
            icon={UsersRound}
            title={t(`profiles.${kind}.emptyTitle`)}
            message={t(`profiles.${kind}.emptyMessage`)}
          >
            <FindCollectorsButton />
          </EmptyState>
        }
      />
    </>
  );
}
