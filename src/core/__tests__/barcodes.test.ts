import { matchBarcode, normalizeBarcode } from '@/core/barcodes';
import { buildRecord } from '@dev/api/rows';

const BARCODE = '0602537351169';
const original = buildRecord({ release_id: 1, master_id: 100, barcodes: [BARCODE] });
const reissue = buildRecord({ release_id: 2, master_id: 100, barcodes: [] });
const pendingRecord = buildRecord({ release_id: 3, master_id: 300, barcodes: null });
const catalogReleases = [{ release_id: 1, master_id: 100 }];

function lookUpBarcode(lookup) {
  return matchBarcode({
    barcode: BARCODE,
    ownedRecords: [],
    hasSynced: true,
    catalogReleases: [],
    ...lookup,
  });
}

test.each(['602537351169', '0602537351169', '6 02537 35116 9', '6025-3735116.9'])(
  '%s normalizes to its EAN-13 form',
  (text) => {
    expect(normalizeBarcode(text)).toBe(BARCODE);
  },
);

test('an EAN-8 is unchanged', () => {
  expect(normalizeBarcode('96385074')).toBe('96385074');
});

test.each(['', '12345', '60253735116', 'BLP 1577 1577', '123456789012345'])(
  '"%s" is not a barcode',
  (text) => {
    expect(normalizeBarcode(text)).toBeNull();
  },
);

test('a record with the barcode is owned without the catalog', () => {
  const match = lookUpBarcode({ ownedRecords: [original, pendingRecord] });

  expect(match).toMatchObject({ status: 'owned', copies: [original] });
});

test("an owned record's other pressings are listed without the catalog", () => {
  expect(lookUpBarcode({ ownedRecords: [original, reissue] }).otherPressings).toEqual([reissue]);
});

test('two releases that share the barcode are both copies', () => {
  const repress = { ...reissue, barcodes: [BARCODE] };

  const match = lookUpBarcode({ ownedRecords: [original, repress] });

  expect(match).toMatchObject({ copies: [original, repress], otherPressings: [] });
});

test('the catalog identifies an owned release whose barcodes are pending', () => {
  const ownedRecords = [{ ...original, barcodes: null }];

  expect(lookUpBarcode({ ownedRecords, catalogReleases }).status).toBe('owned');
});

test("a record with the catalog release's master is another pressing", () => {
  const match = lookUpBarcode({ ownedRecords: [reissue], catalogReleases });

  expect(match).toMatchObject({ status: 'otherPressingOwned', otherPressings: [reissue] });
});

test('releases without a master are not pressings of each other', () => {
  const match = lookUpBarcode({
    ownedRecords: [{ ...reissue, master_id: null }],
    catalogReleases: [{ release_id: 1, master_id: null }],
  });

  expect(match.status).toBe('notOwned');
});

test('the result is undetermined while an owned release has no barcodes', () => {
  const match = lookUpBarcode({ ownedRecords: [pendingRecord], catalogReleases });

  expect(match).toMatchObject({ status: 'undetermined', pendingRecordCount: 1 });
});

test('the result is undetermined before the first sync', () => {
  expect(lookUpBarcode({ hasSynced: false, catalogReleases }).status).toBe('undetermined');
});

test('without the catalog, only the barcode is ruled out', () => {
  expect(lookUpBarcode({ ownedRecords: [reissue] }).status).toBe('barcodeNotOwned');
});

test('a manual record is counted, and does not leave the result undetermined', () => {
  const match = lookUpBarcode({ ownedRecords: [buildRecord()], catalogReleases });

  expect(match).toMatchObject({ status: 'notOwned', manualRecordCount: 1 });
});
