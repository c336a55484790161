import { useLocalSearchParams } from 'expo-router';

import { ThreadScreen } from '@/ui/chat/ThreadScreen';

export default function ThreadRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen threadId={id} />;
}
