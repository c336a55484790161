import { useLocalSearchParams } from 'expo-router';

import { CounterTradeScreen } from '@/ui/trades/CounterTradeScreen';

export default function CounterTradeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CounterTradeScreen tradeId={id} />;
}
