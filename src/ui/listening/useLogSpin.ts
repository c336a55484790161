import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '@/core/localDate';
import { calculateStreak } from '@/core/streak';
import type { CollectionRecord } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { joinDetails } from '@/i18n/format';
import type { SpinDay } from '@/repositories/spins';
import { playHaptic } from '@/ui/haptics';
import { useMilestoneCelebration } from '@/ui/listening/useMilestoneCelebration';
import { showErrorToast, showToast } from '@/ui/toast';

type LogSpin = (record: CollectionRecord, day?: SpinDay) => Promise<boolean>;

/** Returns the function that logs a spin, offers Undo, and resolves to whether it was saved. */
export function useLogSpin(): LogSpin {
  const { t } = useTranslation();
  const { spins } = useRepositories();
  const celebrateMilestone = useMilestoneCelebration();

  return useCallback(
    async (record, day = 'today') => {
      const getStreak = () => calculateStreak(spins.list(), toLocalDate(new Date()));
      const previousStreak = getStreak();
      const spinId = await spins.log(record.id, day).catch(showErrorToast);
      if (!spinId) return false;

      const { currentDays, longestDays } = getStreak();
      playHaptic('success');
      showToast({
        message: joinDetails([
          t(`listening.logged.${day}`),
          currentDays > previousStreak.currentDays &&
            t('listening.logged.streak', { dayCount: currentDays }),
        ]),
        action: {
          label: t('common.undo'),
          onPress: () => void spins.remove(spinId).catch(showErrorToast),
        },
      });
      celebrateMilestone(previousStreak.longestDays, longestDays);
      return true;
    },
    [celebrateMilestone, spins, t],
  );
}
