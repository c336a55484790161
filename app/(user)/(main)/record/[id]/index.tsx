import { useLocalSearchParams } from 'expo-router';

import { RecordDetailScreen } from '@/ui/record/RecordDetailScreen';

export default function RecordDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordDetailScreen recordId={id} />;
}
