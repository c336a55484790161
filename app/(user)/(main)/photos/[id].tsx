import { useLocalSearchParams } from 'expo-router';

import { EvidencePhotosScreen } from '@/ui/deals/EvidencePhotosScreen';

export default function EvidencePhotosRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EvidencePhotosScreen photoId={id} />;
}
