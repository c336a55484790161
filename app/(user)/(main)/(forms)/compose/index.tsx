import { useLocalSearchParams } from 'expo-router';

import { ComposeScreen } from '@/ui/feed/ComposeScreen';
import type { DraftContext } from '@/ui/feed/useDraft';

export default function ComposeRoute() {
  return <ComposeScreen context={useLocalSearchParams<DraftContext>()} />;
}
