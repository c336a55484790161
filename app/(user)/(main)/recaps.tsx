import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { PERIOD_KINDS } from '@/core/recapPeriod';
import { RecapsScreen } from '@/ui/recaps/RecapsScreen';

const paramsSchema = z.object({
  kind: z.enum(PERIOD_KINDS).catch('week'),
  date: z.iso.date().optional().catch(undefined),
});

export default function RecapsRoute() {
  const { kind, date } = paramsSchema.parse(useLocalSearchParams());
  return <RecapsScreen initialKind={kind} initialDate={date} />;
}
