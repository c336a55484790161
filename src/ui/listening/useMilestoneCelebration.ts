import { router } from 'expo-router';
import { useCallback } from 'react';

import { findPassedMilestone, type Milestone } from '@/core/milestones';
import { useCollection } from '@/hooks/useCollection';
import { usePreference } from '@/hooks/usePreference';

export function openMilestone(milestone: Milestone): void {
  router.push({ pathname: '/listening/milestone', params: { days: milestone } });
}

/**
 * Returns the function that opens a milestone when the longest streak passes it. The synced history
 * prevents a repeat on a new phone, and the stored preference prevents one after Undo.
 */
export function useMilestoneCelebration() {
  const hasSynced = useCollection((state) => state.hasSynced);
  const [celebratedDays, setCelebratedDays] = usePreference('celebratedMilestoneDays', 0);

  return useCallback(
    (previousLongestDays: number, longestDays: number): void => {
      const previousDays = Math.max(previousLongestDays, celebratedDays);
      const milestone = findPassedMilestone(previousDays, longestDays);
      if (!hasSynced || !milestone) return;
      setCelebratedDays(milestone);
      openMilestone(milestone);
    },
    [celebratedDays, hasSynced, setCelebratedDays],
  );
}
