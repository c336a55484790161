import { Stack } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/ui/components/IconButton';
import { ReportSheet } from '@/ui/moderation/ReportSheet';

/** Puts the button that reports a listing into the screen's header. */
export function ReportAction({ listingId }: { listingId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Stack.Screen
        options={{
          headerRight: () => (
            <IconButton
              icon={Flag}
              accessibilityLabel={t('market.detail.report')}
              onPress={() => setIsOpen(true)}
            />
          ),
        }}
      />
      <ReportSheet
        targetType="listing"
        targetId={listingId}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
