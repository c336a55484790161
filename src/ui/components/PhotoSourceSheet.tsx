import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/useConfirm';
import { useServices } from '@/providers/ServicesProvider';
import type { PhotoSource } from '@/services/device/photoPicker';
import { ActionSheet } from '@/ui/components/ActionSheet';
import type { SheetProps } from '@/ui/components/Sheet';
import { showErrorToast } from '@/ui/toast';

interface PhotoSourceSheetProps extends Omit<SheetProps, 'title'> {
  /** Receives a local JPEG. A rejection is shown as a toast. */
  onPick: (photoUri: string) => void | Promise<void>;
}

/** Offers the camera and the library, and explains a denied permission. */
export function PhotoSourceSheet({ onPick, ...sheet }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const { photoPicker, browser } = useServices();
  const confirm = useConfirm();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked') await onPick(result.uri);
    if (result.status !== 'denied') return;
    const shouldOpenSettings = await confirm({
      title: t(`common.photo.${source}DeniedTitle`),
      message: t('common.photo.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) await browser.openSettings();
  }

  return (
    <ActionSheet
      {...sheet}
      title={t('common.photo.add')}
      actions={[
        {
          title: t('common.photo.take'),
          icon: Camera,
          onPress: () => pickPhoto('camera').catch(showErrorToast),
        },
        {
          title: t('common.photo.choose'),
          icon: Images,
          onPress: () => pickPhoto('library').catch(showErrorToast),
        },
      ]}
    />
  );
}
