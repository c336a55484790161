import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Photo } from '@/core/types';
import { Row } from '@/ui/components/Layout';
import { Touchable } from '@/ui/components/Touchable';
import { getPhotoGroupOptions } from '@/ui/deals/queries';
import { DURATION_MS } from '@/ui/motion';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const THUMBNAIL_SIZE = 72;

/** Thumbnails that open in the photo viewer. Renders nothing without photos. */
export function PhotoRow({ photos }: { photos: readonly Photo[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const queryClient = useQueryClient();

  function openViewer(photoId: string): void {
    queryClient.setQueryData(getPhotoGroupOptions(photoId).queryKey, photos);
    router.push(`/photos/${photoId}`);
  }

  if (photos.length === 0) return null;
  return (
    <Row isWrapping>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('orders.photoLabel', { number: index + 1 })}
          onPress={() => openViewer(photo.id)}
        >
          <Image source={photo.thumbnail_url} transition={DURATION_MS.fade} style={styles.photo} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.cover,
    backgroundColor: colors.surfaceMuted,
  },
}));
