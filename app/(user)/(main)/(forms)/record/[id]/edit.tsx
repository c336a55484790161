import { useLocalSearchParams } from 'expo-router';

import { EditRecordScreen } from '@/ui/record/EditRecordScreen';

export default function EditRecordRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditRecordScreen recordId={id} />;
}
