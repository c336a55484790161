import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';

/**
 * Asks before a form with unsaved changes closes. Call the returned `allowClose` after a successful
 * save, before navigating away.
 */
export function useDiscardConfirmation(hasChanges: boolean): { allowClose: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isCloseAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldClose =
      isCloseAllowed.current ||
      (await confirm({
        title: t('common.discardChanges.title'),
        message: t('common.discardChanges.message'),
        confirmLabel: t('common.discardChanges.confirm'),
        cancelLabel: t('common.discardChanges.cancel'),
        isDestructive: true,
      }));
    if (shouldClose) navigation.dispatch(data.action);
  });

  return {
    allowClose: () => {
      isCloseAllowed.current = true;
    },
  };
}
