import { useLocalSearchParams } from 'expo-router';

import { NewListingScreen } from '@/ui/market/NewListingScreen';

export default function NewListingRoute() {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  return <NewListingScreen recordId={recordId} />;
}
