import { useLocalSearchParams } from 'expo-router';

import type { SkipReason } from '@/ui/import/importJob';
import { SkippedItemsScreen } from '@/ui/import/SkippedItemsScreen';

export default function SkippedItemsRoute() {
  const { reason } = useLocalSearchParams<{ reason: SkipReason }>();
  return <SkippedItemsScreen reason={reason} />;
}
