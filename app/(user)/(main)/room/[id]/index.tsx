import { useLocalSearchParams } from 'expo-router';

import { RoomScreen } from '@/ui/chat/RoomScreen';

export default function RoomRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomScreen roomId={id} />;
}
