import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';
import type { Confirmation } from '@/services/device/dialogs';

type ConfirmOptions = Omit<Confirmation, 'cancelLabel'> & { cancelLabel?: string };

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return useCallback(
    (options) => dialogs.confirm({ cancelLabel: t('common.cancel'), ...options }),
    [dialogs, t],
  );
}
