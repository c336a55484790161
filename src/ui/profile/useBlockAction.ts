import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import type { SheetAction } from '@/ui/components/ActionSheet';
import { useSetBlocked } from '@/ui/profile/queries';
import { showErrorToast, showToast } from '@/ui/toast';

/** Returns the menu action that blocks `handle` after a confirmation. */
export function useBlockAction(handle: string, onBlocked?: () => unknown): SheetAction {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const setBlocked = useSetBlocked();

  async function blockUser(): Promise<void> {
    const shouldBlock = await confirm({
      title: t('profiles.block.title', { handle }),
      message: t('profiles.block.message'),
      confirmLabel: t('profiles.block.confirm'),
      isDestructive: true,
    });
    if (!shouldBlock) return;
    await setBlocked.mutateAsync({ handle, isBlocked: true });
    showToast({ message: t('profiles.block.done', { handle }) });
    onBlocked?.();
  }

  return {
    title: t('profiles.block.action', { handle }),
    icon: Ban,
    isDestructive: true,
    isDisabled: !isOnline,
    onPress: () => blockUser().catch(showErrorToast),
  };
}
