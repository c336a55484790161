import { describeOperation } from '@/ui/sync/describeOperation';
import { buildRecord } from '@dev/api/rows';

const record = buildRecord({ title: 'Embers' });
const tables = { records: new Map([[record.id, record]]), gear: new Map() };

test.each([
  ['Embers', [record.id]],
  ['2 records', [record.id, 'other']],
])('a bulk deletion is described as "%s"', (expectedSubject, recordIds) => {
  const { subject } = describeOperation({ type: 'deleteRecords', recordIds }, tables);

  expect(subject).toBe(expectedSubject);
});
