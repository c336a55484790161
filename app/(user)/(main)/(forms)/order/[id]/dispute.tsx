import { useLocalSearchParams } from 'expo-router';

import { OrderDisputeScreen } from '@/ui/orders/OrderDisputeScreen';

export default function OrderDisputeRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderDisputeScreen orderId={id} />;
}
