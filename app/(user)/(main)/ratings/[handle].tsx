import { useLocalSearchParams } from 'expo-router';

import { RatingsScreen } from '@/ui/deals/RatingsScreen';

export default function RatingsRoute() {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <RatingsScreen handle={handle} />;
}
