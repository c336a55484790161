import { useLocalSearchParams } from 'expo-router';

import { RoomMembersScreen } from '@/ui/chat/RoomMembersScreen';

export default function RoomMembersRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RoomMembersScreen roomId={id} />;
}
