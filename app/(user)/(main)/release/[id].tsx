import { useLocalSearchParams } from 'expo-router';

import { ReleaseScreen } from '@/ui/discover/ReleaseScreen';

export default function ReleaseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReleaseScreen releaseId={Number(id)} />;
}
