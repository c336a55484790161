import { useLocalSearchParams } from 'expo-router';

import { FollowListScreen } from '@/ui/profile/FollowListScreen';

export default function FollowingRoute() {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <FollowListScreen handle={handle} kind="following" />;
}
