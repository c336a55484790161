import { MEDIA_GRADES } from '@/core/grades';
import type { CollectionRecord, MediaGrade, Valuation, ValuationsByReleaseId } from '@/core/types';

export interface RecordValue {
  /** Minor units. */
  amount: number;
  /** True for Discogs' suggestion, false for a median of community sales. */
  isEstimate: boolean;
}

export function findValuation(
  { release_id: releaseId }: Pick<CollectionRecord, 'release_id'>,
  valuations: ValuationsByReleaseId,
): Valuation | undefined {
  return releaseId === null ? undefined : valuations.get(releaseId);
}

export function getValueAtGrade(valuation: Valuation, grade: MediaGrade): RecordValue | null {
  const gradeIndex = MEDIA_GRADES.indexOf(grade);
  const amount = valuation.prices[gradeIndex] ?? null;
  return amount === null ? null : { amount, isEstimate: !valuation.sale_counts[gradeIndex] };
}

export function getRecordValue(
  record: Pick<CollectionRecord, 'release_id' | 'media_grade'>,
  valuations: ValuationsByReleaseId,
): RecordValue | null {
  const valuation = findValuation(record, valuations);
  return valuation && record.media_grade ? getValueAtGrade(valuation, record.media_grade) : null;
}
