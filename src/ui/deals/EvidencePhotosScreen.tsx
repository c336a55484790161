import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';

import { getPhotoGroupOptions } from '@/ui/deals/queries';
import { PhotoViewer } from '@/ui/record/PhotoViewer';

/** The photos of the PhotoRow in which `photoId` was tapped. A deep link has none to show. */
export function EvidencePhotosScreen({ photoId }: { photoId: string }) {
  const { data: photos } = useQuery(getPhotoGroupOptions(photoId));
  return photos ? <PhotoViewer photos={photos} initialPhotoId={photoId} /> : <Redirect href="/" />;
}
