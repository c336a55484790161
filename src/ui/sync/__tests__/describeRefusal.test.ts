import { describeRefusal } from '@/ui/sync/describeRefusal';
import { buildRecord } from '@dev/api/rows';

test('a partly rejected bulk call names its records under each reason', () => {
  const records = ['Embers', 'Undertow', 'Afterglow'].map((title) => buildRecord({ title }));
  const entry = {
    operation: { type: 'deleteRecords', recordIds: records.map(({ id }) => id) },
    rejectionCodes: ['record_listed', 'record_reserved', 'record_listed'],
  };

  expect(describeRefusal(entry, new Map(records.map((record) => [record.id, record])))).toEqual([
    { reason: expect.stringContaining('Withdraw its listing'), titles: ['Embers', 'Afterglow'] },
    { reason: expect.stringContaining('held for an order'), titles: ['Undertow'] },
  ]);
});
