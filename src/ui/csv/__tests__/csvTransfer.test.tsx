import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/testing/createFakeServices';
import { openDevice } from '@/testing/openDevice';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';
import { buildJob } from '@/ui/import/__tests__/buildJob';
import type { ImportJob } from '@/ui/import/importJob';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildRecord } from '@dev/api/rows';

const RECORD = buildRecord();

function createImportApi() {
  const api = new FakeApi();
  const jobs: ImportJob[] = [];
  api.on('get', '/imports', () => ({ results: jobs, next_cursor: null }));
  api.on('post', '/imports', () => (jobs[0] = buildJob({ source: 'csv', source_name: 'a.csv' })));
  return api;
}

async function pickFile(api: FakeApi, file: Blob | null) {
  const documentPicker = { pickFile: async () => file };
  await renderApp('/import', api, { ...createFakeServices(api), documentPicker });
  await pressButton('Choose a CSV file');
}

function listWrites(api: FakeApi) {
  return api.requests.filter(({ method }) => method !== 'get');
}

describe('import', () => {
  test('an uploaded file shows its progress', async () => {
    await pickFile(createImportApi(), new Blob(['file']));

    expect(screen.getByText('Importing from a.csv')).toBeOnTheScreen();
  });

  test('a refusal names its cause', async () => {
    const api = createImportApi();
    api.on('post', '/imports', () => createErrorResponse(400, 'csv_wantlist'));

    await pickFile(api, new Blob(['file']));

    expect(screen.getByText(/That’s a wantlist/)).toBeOnTheScreen();
  });

  test('a file over 20 MB is refused without an upload', async () => {
    const api = createImportApi();

    await pickFile(api, new Blob([new Uint8Array(20 * 1024 * 1024 + 1)]));

    expect(screen.getByText(/over 20 MB/)).toBeOnTheScreen();
    expect(listWrites(api)).toEqual([]);
  });

  test('cancelling the picker uploads nothing', async () => {
    const api = createImportApi();

    await pickFile(api, null);

    expect(listWrites(api)).toEqual([]);
  });
});

describe('export', () => {
  function createExportApi() {
    const api = new FakeApi({ records: [RECORD] });
    api.on('get', '/collection/export', () => new Response('Artist'));
    return api;
  }

  test('the downloaded bytes go to the share sheet', async () => {
    const { services } = await renderApp('/settings', createExportApi());

    await pressButton(/Export as CSV/);

    const [fileName, content] = jest.mocked(services.shareSheet.shareCsv).mock.lastCall ?? [];
    expect(fileName).toMatch(/^ringwear-collection-\d{4}-\d\d-\d\d\.csv$/);
    expect(String.fromCharCode(...(content ?? []))).toBe('Artist');
  });

  test('nothing is shared while an edit cannot be sent', async () => {
    const api = createExportApi();
    api.on('patch', '/records/{record_id}', () => createErrorResponse(503, 'server_error'));
    const { records, services } = await openDevice(api);
    await records.update(RECORD, { notes: 'Cleaned' });
    await renderApp('/settings', api, services);

    await pressButton(/Export as CSV/);

    expect(services.shareSheet.shareCsv).not.toHaveBeenCalled();
  });
});
