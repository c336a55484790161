import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/providers/SessionProvider';
import { Button } from '@/ui/components/Button';
import { ReportSheet } from '@/ui/moderation/ReportSheet';

/** Reports a collector from a screen that is no longer available, so that a block hides no abuse. */
export function ReportUserButton({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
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
