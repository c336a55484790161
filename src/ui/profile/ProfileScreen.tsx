import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { useCollection, useOwnedRecords, useSpins } from '@/hooks/useCollection';
import { useRequestSync } from '@/hooks/useSync';
import { useSession } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { Button } from '@/ui/components/Button';
import { ListCard } from '@/ui/components/Card';
import { IconButton } from '@/ui/components/IconButton';
import { ListRow } from '@/ui/components/ListRow';
import { ScrollScreen, TabScreen } from '@/ui/components/Screen';
import { Section } from '@/ui/components/Section';
import { useRefreshControl } from '@/ui/components/useRefreshControl';
import { InboxButton } from '@/ui/inbox/InboxButton';
import { formatSpinCount } from '@/ui/listening/formatSpinCount';
import { useStreak } from '@/ui/listening/useStreak';
import { ListingCarousel } from '@/ui/market/ListingCarousel';
import { ProfileHeader } from '@/ui/profile/ProfileHeader';
import { ProfileStatistics } from '@/ui/profile/ProfileStatistics';
import { useProfile } from '@/ui/profile/queries';
import { RecentlyAdded } from '@/ui/profile/RecentlyAdded';
import { RecentPosts } from '@/ui/profile/RecentPosts';
import { SuspensionNotice } from '@/ui/profile/SuspensionNotice';
import { RecapSection } from '@/ui/recaps/RecapSection';
import { SyncBanner } from '@/ui/sync/SyncBanner';

const REFRESHED_RESOURCES = ['users', 'posts', 'listings', 'notifications'];

export function ProfileScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const account = useAccount();
  const handle = account.handle ?? '';
  const profile = useProfile(handle).data;
  const queryClient = useQueryClient();
  const requestSync = useRequestSync();
  const hasSynced = useCollection((state) => state.hasSynced);
  const recordCount = useOwnedRecords().length;
  const spinCount = useSpins().length;
  const streak = useStreak();
  const refreshControl = useRefreshControl(() =>
    Promise.allSettled([
      requestSync(),
      session.reloadAccount(),
      ...REFRESHED_RESOURCES.map((name) => queryClient.invalidateQueries({ queryKey: [name] })),
    ]),
  );

  return (
    <TabScreen
      title={t('common.tabs.profile')}
      actions={
        <>
          <InboxButton />
          <IconButton
            icon={Settings}
            accessibilityLabel={t('account.settings.title')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      <ScrollScreen refreshControl={refreshControl}>
        <SyncBanner />
        <SuspensionNotice />
        <ProfileHeader
          user={account}
          rating={profile?.user}
          streakDays={hasSynced ? streak.currentDays : undefined}
        >
          <ProfileStatistics
            handle={handle}
            recordCount={hasSynced ? recordCount : undefined}
            followerCount={profile?.follower_count}
            followingCount={profile?.following_count}
          />
          <Button
            label={t('account.profile.edit')}
            variant="secondary"
            isCompact
            onPress={() => router.push('/settings/profile')}
          />
        </ProfileHeader>
        {hasSynced && (
          <>
            <ListCard>
              <ListRow
                icon={CalendarDays}
                title={t('listening.title')}
                subtitle={t('profiles.own.listeningDetail', { spins: formatSpinCount(spinCount) })}
                onPress={() => router.push('/listening')}
              />
            </ListCard>
            <RecapSection />
          </>
        )}
        <Section title={t('profiles.own.recentlyAdded')}>
          <RecentlyAdded />
        </Section>
        <ListingCarousel sellerHandle={handle} />
        <RecentPosts handle={handle} />
      </ScrollScreen>
    </TabScreen>
  );
}
