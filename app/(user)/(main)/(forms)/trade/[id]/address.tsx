import { useLocalSearchParams } from 'expo-router';

import { TradeAddressScreen } from '@/ui/trades/TradeAddressScreen';

export default function TradeAddressRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TradeAddressScreen tradeId={id} />;
}
