import { useLocalSearchParams } from 'expo-router';

import { UserScreen } from '@/ui/profile/UserScreen';

export default function UserRoute() {
  const { handle, userId } = useLocalSearchParams<{ handle: string; userId?: string }>();
  return <UserScreen handle={handle} userId={userId} />;
}
