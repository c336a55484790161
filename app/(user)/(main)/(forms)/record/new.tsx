import { useLocalSearchParams } from 'expo-router';

import { NewRecordScreen } from '@/ui/record/NewRecordScreen';

export default function NewRecordRoute() {
  const { releaseId } = useLocalSearchParams<{ releaseId?: string }>();
  return <NewRecordScreen releaseId={Number(releaseId) || null} />;
}
