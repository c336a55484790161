import { useLocalSearchParams } from 'expo-router';

import { PromptScreen } from '@/ui/feed/PromptScreen';

export default function PromptRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PromptScreen promptId={id} />;
}
