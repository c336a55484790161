import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionRecord } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { useConfirm } from '@/hooks/useConfirm';
import { IconButton } from '@/ui/components/IconButton';
import { PhotoViewer } from '@/ui/record/PhotoViewer';
import { RecordGuard } from '@/ui/record/RecordGuard';
import { showErrorToast } from '@/ui/toast';

export function PhotoViewerScreen(props: { recordId: string; initialPhotoId?: string }) {
  return (
    <RecordGuard recordId={props.recordId}>
      {(record) => <RecordPhotos record={record} initialPhotoId={props.initialPhotoId} />}
    </RecordGuard>
  );
}

function RecordPhotos(props: { record: CollectionRecord; initialPhotoId?: string }) {
  const { id: recordId, photos } = props.record;
  const { t } = useTranslation();
  const { records } = useRepositories();
  const confirm = useConfirm();

  useEffect(() => {
    if (photos.length === 0) router.dismissTo(`/record/${recordId}`);
  }, [photos.length, recordId]);

  async function removePhoto(photoId: string): Promise<void> {
    const shouldRemove = await confirm({
      title: t('record.photos.removeTitle'),
      message: t('record.photos.removeMessage'),
      confirmLabel: t('record.photos.removeConfirm'),
      isDestructive: true,
    });
    if (shouldRemove) await records.removePhoto(recordId, photoId);
  }

  return (
    <PhotoViewer
      photos={photos}
      initialPhotoId={props.initialPhotoId}
      renderAction={(photo) => (
        <IconButton
          icon={Trash}
          accessibilityLabel={t('record.photos.remove')}
          onPress={() => removePhoto(photo.id).catch(showErrorToast)}
        />
      )}
    />
  );
}
