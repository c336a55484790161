import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { useAccount } from '@/providers/UserProvider';
import { Button } from '@/ui/components/Button';
import { ReportSheet } from '@/ui/moderation/ReportSheet';

/** For content that a block may have hidden. Renders nothing for the signed-in user's own id. */
export function ReportUserButton({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  if (userId === account.id) return null;
  return (
    <>
      <Button
        label={t('profiles.unavailable.report')}
        icon={Flag}
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => setIsOpen(true)}
      />
      <ReportSheet
        targetType="user"
        targetId={userId}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
