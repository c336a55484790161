import { useTranslation } from 'react-i18next';

import type { CollectionRecord } from '@/core/types';
import { useRepositories } from '@/hooks/useCollection';
import { useConfirm } from '@/hooks/useConfirm';
import { playHaptic } from '@/ui/haptics';
import { showErrorToast, showToast } from '@/ui/toast';

type GradeField = 'media_grade' | 'sleeve_grade';

/** Actions on `records`. Each reports its outcome in a toast, and calls `onDone` once saved. */
export function useBulkActions(records: readonly CollectionRecord[], onDone: () => void) {
  const { t } = useTranslation();
  const repository = useRepositories().records;
  const confirm = useConfirm();
  const count = records.length;

  async function save(write: (ids: string[]) => Promise<void>, message: string): Promise<void> {
    try {
      await write(records.map(({ id }) => id));
    } catch (error) {
      showErrorToast(error);
      return;
    }
    playHaptic('success');
    showToast({ message });
    onDone();
  }

  async function setGrade<Field extends GradeField>(
    field: Field,
    grade: CollectionRecord[Field],
  ): Promise<void> {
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
    await save(
      (ids) => repository.updateMany(ids, { [field]: grade }),
      t('collection.selection.graded', { count, grade: gradeText }),
    );
  }

  function setShelfLocation(location: string): Promise<void> {
    return save(
      (ids) => repository.updateMany(ids, { shelf_location: location }),
      location ? t('collection.shelf.moved', { count, location }) : t('collection.shelf.removed'),
    );
  }

  async function deleteRecords(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('collection.delete.title', { count, title: records[0]?.title ?? '' }),
      message: t('collection.delete.message', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await save(repository.removeMany, t('collection.delete.done', { count }));
  }

  return { setGrade, setShelfLocation, deleteRecords };
}
