import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useSession } from '@/providers/SessionProvider';
import { useUserData } from '@/providers/UserProvider';
import { useUnsentCount } from '@/ui/sync/useUnsentCount';
import { showErrorToast } from '@/ui/toast';

/** Returns the function that signs out, after asking if that would delete unsent edits. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const session = useSession();
  const { collection } = useUserData();
  const unsentCount = useUnsentCount();

  async function signOut(): Promise<void> {
    await collection.close();
    await session.signOut();
  }

  return async () => {
    const shouldSignOut =
      unsentCount === 0 ||
      (await confirm({
        title: t('account.signOut.unsentTitle'),
        message: t('account.signOut.unsentMessage', { count: unsentCount }),
        confirmLabel: t('account.signOut.action'),
        cancelLabel: t('account.signOut.stay'),
        isDestructive: true,
      }));
    if (shouldSignOut) await signOut().catch(showErrorToast);
  };
}
