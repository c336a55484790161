import { useQueryClient } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useAccount } from '@/providers/UserProvider';
import { hasErrorCode } from '@/services/api/errors';
import { AppText } from '@/ui/components/AppText';
import { Banner } from '@/ui/components/Banner';
import { EmptyState } from '@/ui/components/EmptyState';
import { IconButton } from '@/ui/components/IconButton';
import { PagedList } from '@/ui/components/PagedList';
import { QueryScreen } from '@/ui/components/QueryScreen';
import { ScrollScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { PostCard } from '@/ui/feed/PostCard';
import { useAuthorPosts } from '@/ui/feed/queries';
import { ListingCarousel } from '@/ui/market/ListingCarousel';
import { CollectionSections } from '@/ui/profile/CollectionSections';
import { FindCollectorsButton } from '@/ui/profile/FindCollectorsButton';
import { FollowButton } from '@/ui/profile/FollowButton';
import { ProfileHeader } from '@/ui/profile/ProfileHeader';
import { ProfileMenu } from '@/ui/profile/ProfileMenu';
import { ProfileSkeleton } from '@/ui/profile/ProfileSkeleton';
import { ProfileStatistics } from '@/ui/profile/ProfileStatistics';
import { useProfile } from '@/ui/profile/queries';
import { ReportUserButton } from '@/ui/profile/ReportUserButton';

interface UserScreenProps {
  handle: string;
  /** With it, an unavailable profile can still be reported. */
  userId?: string;
}

/** A collector's profile as other users see it. */
export function UserScreen({ handle, userId }: UserScreenProps) {
  const { t } = useTranslation();
  const query = useProfile(handle);
  const isOwn = useAccount().handle === handle;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isUnavailable = hasErrorCode(query.error, 'not_found');
  const profile = isUnavailable ? undefined : query.data;

  return (
    <>
      <Stack.Screen
        options={{
          title: handle,
          headerRight: () =>
            profile &&
            !isOwn && (
              <IconButton
                icon={Ellipsis}
                accessibilityLabel={t('profiles.menu.open')}
                onPress={() => setIsMenuOpen(true)}
              />
            ),
        }}
      />
      {isUnavailable ? (
        <ScrollScreen>
          <EmptyState
            icon={UserRoundX}
            title={t('profiles.unavailable.title')}
            message={t('profiles.unavailable.message')}
          >
            <FindCollectorsButton />
            {!!userId && <ReportUserButton userId={userId} />}
          </EmptyState>
        </ScrollScreen>
      ) : (
        <QueryScreen query={query} skeleton={<ProfileSkeleton />}>
          {(loadedProfile) => <ProfileContent profile={loadedProfile} isOwn={isOwn} />}
        </QueryScreen>
      )}
      {profile && (
        <ProfileMenu user={profile.user} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

function ProfileContent({ profile, isOwn }: { profile: Schemas['Profile']; isOwn: boolean }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { user } = profile;
  const posts = useAuthorPosts(user.handle);
  return (
    <PagedList
      query={posts}
      layout="cards"
      renderItem={(post) => <PostCard post={post} />}
      onRefresh={() =>
        Promise.all([
          queryClient.invalidateQueries({ queryKey: ['users', user.handle] }),
          queryClient.invalidateQueries({ queryKey: ['listings'] }),
        ])
      }
      header={
        <>
          {isOwn && <Banner icon={Eye} message={t('profiles.ownPreview')} />}
          <ProfileHeader
            user={user}
            rating={user}
            isFollower={profile.is_follower}
            streakDays={profile.streak_days}
          >
            <ProfileStatistics
              handle={user.handle}
              recordCount={profile.record_count}
              followerCount={profile.follower_count}
              followingCount={profile.following_count}
            />
            <FollowButton
              handle={user.handle}
              isFollowing={profile.is_following}
              isCompact={false}
            />
          </ProfileHeader>
          <CollectionSections profile={profile} />
          <ListingCarousel sellerHandle={user.handle} />
          <Section title={t('profiles.posts.title')} />
        </>
      }
      emptyState={<AppText color="textMuted">{t('profiles.posts.none')}</AppText>}
    />
  );
}
