import { calculateCollectionValue, type CollectionValue } from '@/core/collectionValue';
import { memoizeByIdentity } from '@/core/memoizeByIdentity';
import type { CollectionRecord, ValuationsByReleaseId } from '@/core/types';
import { useOwnedRecords, useValuations } from '@/hooks/useCollection';

const getCalculator = memoizeByIdentity((valuations: ValuationsByReleaseId) =>
  memoizeByIdentity((records: readonly CollectionRecord[]) =>
    calculateCollectionValue(records, valuations),
  ),
);

/** The live value of the phone's copy. All components share one calculation per change. */
export function useCollectionValue(): CollectionValue {
  return getCalculator(useValuations())(useOwnedRecords());
}
