import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getRecordValue, type RecordValue } from '@/core/recordValue';
import type { CollectionRecord, Gear, Spin, ValuationsByReleaseId } from '@/core/types';
import { useUserData } from '@/providers/UserProvider';
import { listGear } from '@/repositories/gear';
import type { UserData } from '@/repositories/openUserData';
import { listOwnedRecords } from '@/repositories/records';
import { listSpins } from '@/repositories/spins';
import type { CollectionState } from '@/services/sync/LocalCollection';

/** Reads the phone's copy of the collection. The component renders when the selection changes. */
export function useCollection<Selection>(select: (state: CollectionState) => Selection): Selection {
  return useStore(useUserData().collection.store, select);
}

export function useRepositories(): UserData['repositories'] {
  return useUserData().repositories;
}

export function useOwnedRecords(): readonly CollectionRecord[] {
  return useCollection(({ records }) => listOwnedRecords(records));
}

/** Returns undefined for an unknown id, and a tombstone for a deleted record. */
export function useRecord(recordId: string): CollectionRecord | undefined {
  return useCollection(({ records }) => records.get(recordId));
}

export function useRecordValue(record: CollectionRecord): RecordValue | null {
  return useCollection(useShallow(({ valuations }) => getRecordValue(record, valuations)));
}

export function useValuations(): ValuationsByReleaseId {
  return useCollection(({ valuations }) => valuations);
}

export function useGear(): readonly Gear[] {
  return useCollection(({ gear }) => listGear(gear));
}

export function useSpins(): readonly Spin[] {
  return useCollection(({ spins }) => listSpins(spins));
}
