import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/core/types';
import { useIsOnline } from '@/providers/SessionProvider';
import { ActionSheet } from '@/ui/components/ActionSheet';
import type { SheetProps } from '@/ui/components/Sheet';
import { ReportSheet } from '@/ui/moderation/ReportSheet';
import { goBack } from '@/ui/navigation/goBack';
import { useBlockAction } from '@/ui/profile/useBlockAction';

interface ProfileMenuProps extends Omit<SheetProps, 'title'> {
  user: Schemas['UserSummary'];
}

export function ProfileMenu({ user: { id, handle }, ...sheet }: ProfileMenuProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const blockAction = useBlockAction(handle, goBack);
  const [isReporting, setIsReporting] = useState(false);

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
          { ...blockAction, subtitle: t('profiles.menu.blockDetail') },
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
