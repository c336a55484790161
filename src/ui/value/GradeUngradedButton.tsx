import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canRegrade } from '@/core/marketLocks';
import type { MediaGrade } from '@/core/types';
import { useOwnedRecords, useRepositories } from '@/hooks/useCollection';
import { useUserData } from '@/providers/UserProvider';
import { Button } from '@/ui/components/Button';
import { GradeSheet } from '@/ui/components/GradePicker';
import { playHaptic } from '@/ui/haptics';
import { showErrorToast, showToast } from '@/ui/toast';

/** Gives every ungraded record the media grade that the user picks. Hidden when there is none. */
export function GradeUngradedButton({ isCompact }: { isCompact?: boolean }) {
  const { t } = useTranslation();
  const { store } = useUserData().collection;
  const repository = useRepositories().records;
  const records = useOwnedRecords();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const recordIds = useMemo(
    () =>
      records
        .filter((record) => record.media_grade === null && canRegrade(record))
        .map(({ id }) => id),
    [records],
  );
  const count = recordIds.length;
  const title = t('value.ungraded.gradeCount', { count });

  function undoGrade(grade: MediaGrade) {
    const currentRecords = store.getState().records;
    const gradedIds = recordIds.filter((id) => currentRecords.get(id)?.media_grade === grade);
    repository.updateMany(gradedIds, { media_grade: null }).catch(showErrorToast);
  }

  async function applyGrade(grade: MediaGrade) {
    await repository.updateMany(recordIds, { media_grade: grade, keep_existing_grades: true });
    playHaptic('success');
    showToast({
      message: t('value.ungraded.graded', { count, grade }),
      action: { label: t('common.undo'), onPress: () => undoGrade(grade) },
    });
  }

  if (count === 0) return null;
  return (
    <>
      <Button
        label={isCompact ? t('value.ungraded.gradeAll') : title}
        accessibilityLabel={title}
        variant="secondary"
        isCompact={isCompact}
        onPress={() => setIsSheetOpen(true)}
      />
      <GradeSheet
        kind="media"
        isRequired
        title={title}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onChange={(grade) => grade && applyGrade(grade).catch(showErrorToast)}
      />
    </>
  );
}
