import { useLocalSearchParams } from 'expo-router';

import { ModeratorGuard } from '@/ui/moderation/ModeratorGuard';
import { PromptFormScreen } from '@/ui/moderation/PromptFormScreen';

export default function EditPromptRoute() {
  const { date } = useLocalSearchParams<{ date: string }>();
  return (
    <ModeratorGuard>
      <PromptFormScreen date={date} />
    </ModeratorGuard>
  );
}
