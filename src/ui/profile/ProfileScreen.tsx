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
import { StreakFlame } from '@/ui/listening/StreakFlame';
import { useStreak } from '@/ui/listening/useStreak';
import { ProfileHeader } from '@/ui/profile/ProfileHeader';
import { RecentlyAdded } from '@/ui/profile/RecentlyAdded';
import { RecapTiles } from '@/ui/recaps/RecapTiles';
import { SyncBanner } from '@/ui/sync/SyncBanner';

export function ProfileScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const account = useAccount();
  const requestSync = useRequestSync();
  const hasSynced = useCollection((state) => state.hasSynced);
  const recordCount = useOwnedRecords().length;
  const spinCount = useSpins().length;
  const streak = useStreak();
  const refreshControl = useRefreshControl(() =>
    Promise.allSettled([requestSync(), session.reloadAccount()]),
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
        <IconButton
          icon={Settings}
          accessibilityLabel={t('account.settings.title')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <ScrollScreen refreshControl={refreshControl}>
        <SyncBanner />
        <ProfileHeader
          handle={account.handle}
          avatarUrl={account.avatar_url}
          bio={account.bio}
          genres={account.genres}
          joinedAt={new Date(account.created_at)}
          statistics={statistics}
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
      </ScrollScreen>
    </TabScreen>
  );
}
