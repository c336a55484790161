import { useLocalSearchParams } from 'expo-router';

import { PublicCollectionScreen } from '@/ui/profile/PublicCollectionScreen';

export default function PublicCollectionRoute() {
  const { handle, scope } = useLocalSearchParams<{ handle: string; scope?: string }>();
  return (
    <PublicCollectionScreen handle={handle} initialScope={scope === 'common' ? 'common' : 'all'} />
  );
}
