import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useConfirm } from '@/hooks/useConfirm';
import { formatDate } from '@/i18n/format';
import { useIsOnline } from '@/providers/SessionProvider';
import { Avatar } from '@/ui/components/Avatar';
import { Button } from '@/ui/components/Button';
import { EmptyState } from '@/ui/components/EmptyState';
import { ListRow } from '@/ui/components/ListRow';
import { PagedList } from '@/ui/components/PagedList';
import { useLiftSuspension, useSuspendedUsers } from '@/ui/moderation/queries';
import { showErrorToast, showToast } from '@/ui/toast';

export function SuspensionList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useSuspendedUsers()}
      renderItem={(user) => <SuspensionRow key={user.id} user={user} />}
      emptyState={
        <EmptyState
          icon={UserCheck}
          title={t('moderation.suspensions.empty.title')}
          message={t('moderation.suspensions.empty.message')}
        />
      }
    />
  );
}

function SuspensionRow({ user }: { user: Schemas['SuspendedUser'] }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const mutation = useLiftSuspension(user.id);
  const { handle } = user;

  async function liftSuspension(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('moderation.suspensions.confirmTitle', { handle }),
      message: t('moderation.suspensions.confirmMessage'),
      confirmLabel: t('moderation.suspensions.lift'),
    });
    if (!isConfirmed) return;
    await mutation.mutateAsync();
    showToast({ message: t('moderation.suspensions.lifted', { handle }) });
  }

  return (
    <ListRow
      leading={<Avatar handle={handle} url={user.avatar_url} />}
      title={handle}
      subtitle={t('moderation.suspensions.since', {
        date: formatDate(new Date(user.suspended_at)),
      })}
      trailing={
        <Button
          label={t('moderation.suspensions.lift')}
          accessibilityLabel={t('moderation.suspensions.liftLabel', { handle })}
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          isBusy={mutation.isPending}
          onPress={() => liftSuspension().catch(showErrorToast)}
        />
      }
    />
  );
}
