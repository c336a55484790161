import { useLocalSearchParams } from 'expo-router';

import { PostScreen } from '@/ui/feed/PostScreen';

export default function PostRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostScreen postId={id} />;
}
