import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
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
import { StreakFlame } from '@/ui/listening/StreakFlame';
import { useStreak } from '@/ui/listening/useStreak';
import { ListingCarousel } from '@/ui/market/ListingCarousel';
import { getFollowStatistics } from '@/ui/profile/getFollowStatistics';
import { ProfileHeader } from '@/ui/profile/ProfileHeader';
import { useProfile } from '@/ui/profile/queries';
import { RecentlyAdded } from '@/ui/profile/RecentlyAdded';
import { RecentPosts } from '@/ui/profile/RecentPosts';
import { SuspensionNotice } from '@/ui/profile/SuspensionNotice';
import { RecapTiles } from '@/ui/recaps/RecapTiles';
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

  const statistics = [
    { count: recordCount, label: t('account.profile.records', { count: recordCount }) },
    { count: spinCount, label: t('account.profile.spins', { count: spinCount }) },
    { count: streak.currentDays, label: t('account.profile.streak') },
  ].map(({ count, label }) => ({ count: hasSynced ? count : null, label }));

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
          statistics={[...statistics, ...getFollowStatistics(handle, profile)]}
        >
          <Button
            label={t('account.profile.edit')}
            variant="secondary"
            isCompact
            onPress={() => router.push('/settings/profile')}
          />
        </ProfileHeader>
        <ListCard>
          <ListRow
            leading={<StreakFlame size={32} isActive={streak.currentDays > 0} />}
            title={t('account.profile.listening')}
            subtitle={t('account.profile.listeningDetail')}
            onPress={() => router.push('/listening')}
          />
        </ListCard>
        {hasSynced && (
          <Section
            title={t('account.profile.recaps')}
            action={{ label: t('account.profile.seeAll'), onPress: () => router.push('/recaps') }}
          >
            <RecapTiles />
          </Section>
        )}
        <Section title={t('account.profile.recentlyAdded')}>
          <RecentlyAdded />
        </Section>
        <ListingCarousel sellerHandle={handle} />
        <RecentPosts handle={handle} />
      </ScrollScreen>
    </TabScreen>
  );
}
