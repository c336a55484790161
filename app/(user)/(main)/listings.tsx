import { useLocalSearchParams } from 'expo-router';

import { ScopedListingsScreen } from '@/ui/market/ScopedListingsScreen';

export default function ListingsRoute() {
  const { sellerHandle, releaseId } = useLocalSearchParams<{
    sellerHandle?: string;
    releaseId?: string;
  }>();
  return (
    <ScopedListingsScreen sellerHandle={sellerHandle} releaseId={Number(releaseId) || undefined} />
  );
}
