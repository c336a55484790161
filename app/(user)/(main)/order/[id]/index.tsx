import { useLocalSearchParams } from 'expo-router';

import { OrderScreen } from '@/ui/orders/OrderScreen';

export default function OrderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderScreen orderId={id} />;
}
