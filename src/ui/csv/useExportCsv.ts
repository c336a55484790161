import { useMutation } from '@tanstack/react-query';

import { toLocalDate } from '@/core/localDate';
import { useServices } from '@/providers/ServicesProvider';
import { useApi } from '@/providers/SessionProvider';
import { useUserData } from '@/providers/UserProvider';
import { unwrap } from '@/services/api/client';
import { CsvError } from '@/ui/csv/CsvError';

/** Sends the waiting edits, then offers the collection as a CSV file in the share sheet. */
export function useExportCsv() {
  const api = useApi();
  const { shareSheet } = useServices();
  const { collection, scheduler } = useUserData();
  return useMutation({
    async mutationFn() {
      await scheduler.requestSync();
      if (collection.store.getState().outbox.some(({ status }) => status === 'pending')) {
        throw scheduler.store.getState().error ?? new CsvError('export_unsent_changes');
      }
      const content = await unwrap(api.GET('/collection/export', { parseAs: 'arrayBuffer' }));
      const fileName = `ringwear-collection-${toLocalDate(new Date())}.csv`;
      await shareSheet.shareCsv(fileName, new Uint8Array(content));
    },
  });
}
