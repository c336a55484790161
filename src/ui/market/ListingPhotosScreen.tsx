import { ListingGuard } from '@/ui/market/ListingGuard';
import { PhotoViewer } from '@/ui/record/PhotoViewer';

export function ListingPhotosScreen(props: { listingId: string; initialPhotoId?: string }) {
  return (
    <ListingGuard listingId={props.listingId}>
      {({ photos }) => <PhotoViewer photos={photos} initialPhotoId={props.initialPhotoId} />}
    </ListingGuard>
  );
}
