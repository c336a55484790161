import { useLocalSearchParams } from 'expo-router';

import { UserScreen } from '@/ui/profile/UserScreen';

export default function UserRoute() {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return <UserScreen handle={handle} />;
}
