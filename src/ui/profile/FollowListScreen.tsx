import { Stack } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/i18n/format';
import { EmptyState } from '@/ui/components/EmptyState';
import { PagedList } from '@/ui/components/PagedList';
import { UserRow } from '@/ui/components/UserRow';
import { FindCollectorsButton } from '@/ui/profile/FindCollectorsButton';
import { FollowButton } from '@/ui/profile/FollowButton';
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
          <UserRow
            user={user}
            subtitle={joinDetails(user.genres)}
            trailing={<FollowButton key={user.id} handle={user.handle} isFollowing={isFollowing} />}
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
