import { useMemo } from 'react';

import { calculateStreak, type Streak } from '@/core/streak';
import { useSpins } from '@/hooks/useCollection';
import { useToday } from '@/hooks/useToday';

/** Returns the streak of the spins on this phone, unsent ones included. */
export function useStreak(): Streak {
  const spins = useSpins();
  const today = useToday();
  return useMemo(() => calculateStreak(spins, today), [spins, today]);
}
