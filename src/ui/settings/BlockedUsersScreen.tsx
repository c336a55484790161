import { Stack } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { AppText } from '@/ui/components/AppText';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { PagedList } from '@/ui/components/PagedList';
import { UserRow } from '@/ui/components/UserRow';
import { useBlockedUsers, useSetBlocked } from '@/ui/profile/queries';
import { showErrorToast, showToast } from '@/ui/toast';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const users = useBlockedUsers();
  return (
    <>
      <Stack.Screen options={{ title: t('profiles.blocked.title') }} />
      <PagedList
        query={users}
        renderItem={(user) => <BlockedUserRow key={user.id} user={user} />}
        header={
          !!users.data?.length && (
            <AppText variant="detail" color="textMuted">
              {t('profiles.blocked.note')}
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon={Ban}
            title={t('profiles.blocked.emptyTitle')}
            message={t('profiles.blocked.emptyMessage')}
          />
        }
      />
    </>
  );
}

function BlockedUserRow({ user }: { user: Schemas['UserSummary'] }) {
  const { t } = useTranslation();
  const { handle } = user;
  const isOnline = useIsOnline();
  const setBlocked = useSetBlocked();

  async function unblockUser(): Promise<void> {
    await setBlocked.mutateAsync({ handle, isBlocked: false });
    showToast({ message: t('profiles.blocked.done', { handle }) });
  }

  return (
    <UserRow
      user={user}
      trailing={
        <Button
          label={t('profiles.blocked.unblock')}
          accessibilityLabel={t('profiles.blocked.unblockLabel', { handle })}
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          isBusy={setBlocked.isPending}
          onPress={() => unblockUser().catch(showErrorToast)}
        />
      }
    />
  );
}
