import { useLocalSearchParams } from 'expo-router';

import { ListingDetailScreen } from '@/ui/market/ListingDetailScreen';

export default function ListingRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListingDetailScreen listingId={id} />;
}
