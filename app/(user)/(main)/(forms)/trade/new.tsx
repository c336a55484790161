import { useLocalSearchParams } from 'expo-router';

import { ProposeTradeScreen } from '@/ui/trades/ProposeTradeScreen';

export default function ProposeTradeRoute() {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  return <ProposeTradeScreen listingId={listingId} />;
}
