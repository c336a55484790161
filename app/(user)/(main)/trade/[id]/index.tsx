import { useLocalSearchParams } from 'expo-router';

import { TradeScreen } from '@/ui/trades/TradeScreen';

export default function TradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TradeScreen tradeId={id} />;
}
