import { Redirect, useLocalSearchParams } from 'expo-router';

import { MILESTONES } from '@/core/milestones';
import { MilestoneScreen } from '@/ui/listening/MilestoneScreen';

export default function MilestoneRoute() {
  const { days } = useLocalSearchParams<{ days?: string }>();
  const milestone = MILESTONES.find((candidate) => candidate === Number(days));
  return milestone ? <MilestoneScreen milestone={milestone} /> : <Redirect href="/listening" />;
}
