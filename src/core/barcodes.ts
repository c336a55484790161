import { getOwnership, type Ownership, type ReleaseIds } from '@/core/ownership';
import type { CollectionRecord } from '@/core/types';

const UPC_A_LENGTH = 12;

/**
 * Returns the form in which the server syncs barcodes: digits only, and a UPC-A as its EAN-13.
 * Returns null if `text` is not a barcode.
 */
export function normalizeBarcode(text: string): string | null {
  const digits = text.replace(/[\s.-]/g, '');
  if (!/^(\d{8}|\d{12,14})$/.test(digits)) return null;
  return digits.length === UPC_A_LENGTH ? `0${digits}` : digits;
}

export type BarcodeStatus =
  | 'owned'
  | 'otherPressingOwned'
  /** No match so far, but some owned releases have no barcodes yet. */
  | 'undetermined'
  /** No record has the barcode. Its album is unknown, so another pressing may be owned. */
  | 'barcodeNotOwned'
  | 'notOwned';

export interface BarcodeMatch extends Ownership {
  status: BarcodeStatus;
  /** Records of a release whose barcodes have not been fetched. */
  pendingRecordCount: number;
  /** Records without a release, which no barcode can match. */
  manualRecordCount: number;
}

interface BarcodeLookup {
  /** A result of normalizeBarcode. */
  barcode: string;
  ownedRecords: readonly CollectionRecord[];
  /** False while `ownedRecords` may be incomplete. */
  hasSynced: boolean;
  /** The catalog's releases with this barcode. Empty until the catalog has answered. */
  catalogReleases: readonly ReleaseIds[];
}

export function matchBarcode(lookup: BarcodeLookup): BarcodeMatch {
  const { barcode, ownedRecords, hasSynced, catalogReleases } = lookup;
  const catalogReleaseIds = new Set(catalogReleases.map((release) => release.release_id));
  const copies = ownedRecords.filter(
    (record) => record.barcodes?.includes(barcode) || catalogReleaseIds.has(record.release_id),
  );
  const albumRecords = [...copies, ...catalogReleases].flatMap(
    (release) => getOwnership(ownedRecords, release).otherPressings,
  );
  const otherPressings = [...new Set(albumRecords)].filter((record) => !copies.includes(record));
  const recordsWithoutBarcodes = ownedRecords.filter((record) => record.barcodes === null);
  const manualRecordCount = recordsWithoutBarcodes.filter(
    (record) => record.release_id === null,
  ).length;
  const pendingRecordCount = recordsWithoutBarcodes.length - manualRecordCount;

  function getStatus(): BarcodeStatus {
    if (copies.length > 0) return 'owned';
    if (otherPressings.length > 0) return 'otherPressingOwned';
    if (!hasSynced || pendingRecordCount > 0) return 'undetermined';
    return catalogReleases.length > 0 ? 'notOwned' : 'barcodeNotOwned';
  }

  return { status: getStatus(), copies, otherPressings, pendingRecordCount, manualRecordCount };
}
