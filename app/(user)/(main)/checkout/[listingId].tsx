import { useLocalSearchParams } from 'expo-router';

import { CheckoutScreen } from '@/ui/orders/CheckoutScreen';

export default function CheckoutRoute() {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  return <CheckoutScreen listingId={listingId} />;
}
