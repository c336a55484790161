import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/providers/ServicesProvider';
import { useApi } from '@/providers/SessionProvider';
import { createMultipartOptions, unwrap } from '@/services/api/client';
import { CsvError } from '@/ui/csv/CsvError';

const MAX_FILE_BYTES = 20 * 1024 * 1024;

/** Lets the user pick a file and uploads it. The result is the job, or null if they cancelled. */
export function useImportCsv(onStarted: () => void) {
  const api = useApi();
  const { createId, documentPicker } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await documentPicker.pickFile();
      if (!file) return null;
      if (file.size > MAX_FILE_BYTES) throw new CsvError('csv_too_large');
      return unwrap(api.POST('/imports', createMultipartOptions({ id: createId(), file })));
    },
    onSuccess(job) {
      if (job) onStarted();
    },
  });
}
