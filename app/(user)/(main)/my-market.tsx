import { useLocalSearchParams } from 'expo-router';

import { MyMarketScreen } from '@/ui/market/MyMarketScreen';

export default function MyMarketRoute() {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return <MyMarketScreen key={section} requestedSection={section} />;
}
