import { useTranslation } from 'react-i18next';

import { canDelete, canRegrade } from '@/core/marketLocks';
import type { CollectionRecord } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { useConfirm } from '@/hooks/useConfirm';
import { playHaptic } from '@/ui/haptics';
import { showErrorToast, showToast } from '@/ui/toast';

type GradeField = 'media_grade' | 'sleeve_grade';

function listIds(records: readonly CollectionRecord[]): string[] {
  return records.map(({ id }) => id);
}

/**
 * Actions on `selectedRecords`, without those that the market locks. Each reports its outcome in a
 * toast, and calls `onDone` once saved.
 */
export function useBulkActions(selectedRecords: readonly CollectionRecord[], onDone: () => void) {
  const { t } = useTranslation();
  const repository = useRepositories().records;
  const confirm = useConfirm();

  /** Returns the sentence about the selected records that are not in `records`, if there are any. */
  function describeLocked(
    action: 'grade' | 'delete',
    records: readonly CollectionRecord[],
  ): string {
    const count = selectedRecords.length - records.length;
    return count > 0 ? t(`collection.locked.${action}`, { count }) : '';
  }

  async function reportWrite(write: Promise<void>, sentences: string[]): Promise<void> {
    try {
      await write;
    } catch (error) {
      showErrorToast(error);
      return;
    }
    playHaptic('success');
    showToast({ message: sentences.filter(Boolean).join('. ') });
    onDone();
  }

  async function setGrade<Field extends GradeField>(
    field: Field,
    grade: CollectionRecord[Field],
  ): Promise<void> {
    const records = selectedRecords.filter(canRegrade);
    const lockedText = describeLocked('grade', records);
    if (records.length === 0) return showToast({ message: lockedText });
    const replacedCount = records.filter(
      (record) => record[field] && record[field] !== grade,
    ).length;
    const gradeText = String(grade);
    const isConfirmed =
      replacedCount === 0 ||
      (await confirm({
        title: t('collection.selection.replaceGradesTitle', { count: replacedCount }),
        message: t('collection.selection.replaceGradesMessage', {
          count: replacedCount,
          grade: gradeText,
        }),
        confirmLabel: t('collection.selection.replace'),
      }));
    if (!isConfirmed) return;
    await reportWrite(repository.updateMany(listIds(records), { [field]: grade }), [
      t('collection.selection.graded', { count: records.length, grade: gradeText }),
      lockedText,
    ]);
  }

  function setShelfLocation(location: string): Promise<void> {
    const count = selectedRecords.length;
    return reportWrite(
      repository.updateMany(listIds(selectedRecords), { shelf_location: location }),
      [location ? t('collection.shelf.moved', { count, location }) : t('collection.shelf.removed')],
    );
  }

  async function deleteRecords(): Promise<void> {
    const records = selectedRecords.filter(canDelete);
    const lockedText = describeLocked('delete', records);
    const count = records.length;
    if (count === 0) return showToast({ message: lockedText });
    const isConfirmed = await confirm({
      title: t('collection.delete.title', { count, title: records[0]?.title ?? '' }),
      message: t('collection.delete.message', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reportWrite(repository.removeMany(listIds(records)), [
      t('collection.delete.done', { count }),
      lockedText,
    ]);
  }

  return { setGrade, setShelfLocation, deleteRecords };
}
