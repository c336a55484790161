import { useLocalSearchParams } from 'expo-router';

import { ListingPhotosScreen } from '@/ui/market/ListingPhotosScreen';

export default function ListingPhotosRoute() {
  const { id, photoId } = useLocalSearchParams<{ id: string; photoId?: string }>();
  return <ListingPhotosScreen listingId={id} initialPhotoId={photoId} />;
}
