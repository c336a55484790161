import { useLocalSearchParams } from 'expo-router';

import { MatchRecordScreen } from '@/ui/catalog/MatchRecordScreen';

export default function MatchRecordRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchRecordScreen recordId={id} />;
}
