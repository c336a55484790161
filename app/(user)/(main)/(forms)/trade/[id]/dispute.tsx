import { useLocalSearchParams } from 'expo-router';

import { TradeDisputeScreen } from '@/ui/trades/TradeDisputeScreen';

export default function TradeDisputeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TradeDisputeScreen tradeId={id} />;
}
