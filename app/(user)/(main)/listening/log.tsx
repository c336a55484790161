import { useLocalSearchParams } from 'expo-router';

import { LogSpinScreen } from '@/ui/listening/LogSpinScreen';

export default function LogSpinRoute() {
  const { day } = useLocalSearchParams<{ day?: string }>();
  return <LogSpinScreen initialDay={day === 'yesterday' ? 'yesterday' : 'today'} />;
}
