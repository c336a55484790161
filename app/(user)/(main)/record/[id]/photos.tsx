import { useLocalSearchParams } from 'expo-router';

import { PhotoViewerScreen } from '@/ui/record/PhotoViewerScreen';

export default function RecordPhotosRoute() {
  const { id, photoId } = useLocalSearchParams<{ id: string; photoId?: string }>();
  return <PhotoViewerScreen recordId={id} initialPhotoId={photoId} />;
}
