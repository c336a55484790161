import { useLocalSearchParams } from 'expo-router';

import { LinkRecordScreen } from '@/ui/feed/LinkRecordScreen';
import type { DraftContext } from '@/ui/feed/useDraft';

export default function LinkRecordRoute() {
  return <LinkRecordScreen context={useLocalSearchParams<DraftContext>()} />;
}
