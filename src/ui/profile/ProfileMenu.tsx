import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useConfirm } from '@/hooks/useConfirm';
import { useIsOnline } from '@/providers/SessionProvider';
import { ActionSheet } from '@/ui/components/ActionSheet';
import type { SheetProps } from '@/ui/components/Sheet';
import { ReportSheet } from '@/ui/moderation/ReportSheet';
import { goBack } from '@/ui/navigation/goBack';
import { useSetBlocked } from '@/ui/profile/queries';
import { showErrorToast, showToast } from '@/ui/toast';

interface ProfileMenuProps extends Omit<SheetProps, 'title'> {
  user: Schemas['UserSummary'];
}

export function ProfileMenu({ user: { id, handle }, ...sheet }: ProfileMenuProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const setBlocked = useSetBlocked(handle);
  const [isReporting, setIsReporting] = useState(false);

  async function blockUser(): Promise<void> {
    const shouldBlock = await confirm({
      title: t('profiles.block.title', { handle }),
      message: t('profiles.block.message'),
      confirmLabel: t('profiles.menu.block'),
      isDestructive: true,
    });
    if (!shouldBlock) return;
    await setBlocked.mutateAsync(true);
    showToast({ message: t('profiles.block.done', { handle }) });
    goBack();
  }

  return (
    <>
      <ActionSheet
        {...sheet}
        title={`@${handle}`}
        actions={[
          {
            title: t('profiles.menu.report'),
            subtitle: t('profiles.menu.reportDetail'),
            icon: Flag,
            isDisabled: !isOnline,
            onPress: () => setIsReporting(true),
          },
          {
            title: t('profiles.menu.block'),
            subtitle: t('profiles.menu.blockDetail'),
            icon: Ban,
            isDestructive: true,
            isDisabled: !isOnline,
            onPress: () => blockUser().catch(showErrorToast),
          },
        ]}
      />
      <ReportSheet
        targetType="user"
        targetId={id}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
