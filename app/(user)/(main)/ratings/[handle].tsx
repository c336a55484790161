import { useLocalSearchParams } from 'expo-router';

import { RatingsScreen } from '@/ui/orders/RatingsScreen';

export default function RatingsRoute() {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <RatingsScreen handle={handle} />;
}
