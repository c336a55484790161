import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { listGradingQueue } from '@/core/collectionValue';
import { canRegrade } from '@/core/marketLocks';
import { getRecordValue } from '@/core/recordValue';
import type { CollectionRecord, MediaGrade } from '@/core/types';
import {
  useCollection,
  useOwnedRecords,
  useRepositories,
  useValuations,
} from '@/hooks/useCollection';
import { playHaptic } from '@/ui/haptics';
import { showErrorToast } from '@/ui/toast';

/** A null grade is a skip. */
interface Decision {
  record: CollectionRecord;
  grade: MediaGrade | null;
}

export type GradingQueue = ReturnType<typeof useGradingQueue>;

/** One pass over the ungraded records. Each grade is saved at once, and can be undone in turn. */
export function useGradingQueue() {
  const repository = useRepositories().records;
  const ownedRecords = useOwnedRecords();
  const recordsById = useCollection(({ records }) => records);
  const valuations = useValuations();
  const [decisions, setDecisions] = useState<readonly Decision[]>([]);
  const [displayedId, setDisplayedId] = useState<string>();

  const remainingRecords = useMemo(() => {
    const decidedIds = new Set(decisions.map(({ record }) => record.id));
    return listGradingQueue(ownedRecords.filter(canRegrade), valuations).filter(
      ({ id }) => !decidedIds.has(id),
    );
  }, [decisions, ownedRecords, valuations]);
  // A price that arrives reorders the queue, but must not replace the record being graded.
  const record = remainingRecords.find(({ id }) => id === displayedId) ?? remainingRecords[0];
  if (record?.id !== displayedId) setDisplayedId(record?.id);

  const { mutate: runStep, isPending } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
    onError: showErrorToast,
  });

  async function saveDecision(grade: MediaGrade | null) {
    if (!record) return;
    if (grade) await repository.update(record, { media_grade: grade });
    playHaptic('selection');
    setDecisions([...decisions, { record, grade }]);
  }

  async function undoDecision() {
    const decision = decisions.at(-1);
    if (!decision) return;
    const savedRecord = recordsById.get(decision.record.id);
    if (savedRecord?.media_grade === decision.grade) {
      await repository.update(savedRecord, { media_grade: null });
    }
    setDecisions(decisions.slice(0, -1));
    setDisplayedId(decision.record.id);
  }

  const gradedValues = decisions
    .filter(({ grade }) => grade)
    .map((decision) =>
      getRecordValue({ ...decision.record, media_grade: decision.grade }, valuations),
    );
  return {
    record,
    remainingCount: remainingRecords.length,
    gradedCount: gradedValues.length,
    skippedCount: decisions.length - gradedValues.length,
    addedAmount: gradedValues.reduce((sum, value) => sum + (value?.amount ?? 0), 0),
    /** Grades the record, or skips it if `grade` is null. Ignored while a step is being saved. */
    gradeRecord: (grade: MediaGrade | null) => !isPending && runStep(() => saveDecision(grade)),
    undoDecision: () => !isPending && runStep(undoDecision),
  };
}
