import { useLocalSearchParams } from 'expo-router';

import { AddRecordScreen } from '@/ui/catalog/AddRecordScreen';

export default function AddRecordRoute() {
  const { query } = useLocalSearchParams<{ query?: string }>();
  return <AddRecordScreen initialText={query} />;
}
