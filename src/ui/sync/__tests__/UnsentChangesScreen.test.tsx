import { screen } from 'expo-router/testing-library';

import { openDevice } from '@/testing/openDevice';
import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildGear, buildRecord } from '@dev/api/rows';

const record = buildRecord();
let api;

beforeEach(() => {
  jest.useRealTimers();
  api = new FakeApi({ records: [record] });
});

async function renderWithStoredEdit(prepareApi) {
  const device = await openDevice(api);
  await device.sync();
  await device.records.update(record, { notes: 'With the insert' });
  prepareApi();
  await renderApp('/sync', api, device.services);
}

const refuseEdits = () =>
  api.on('patch', '/records/{record_id}', () => createErrorResponse(404, 'not_found'));

test('an edit made offline is listed as waiting', async () => {
  await renderWithStoredEdit(() => (api.isReachable = false));

  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('Blue Hours')).toBeOnTheScreen();
});

test('gear that was deleted offline keeps its name', async () => {
  const gear = buildGear({ brand: 'Rega', model: 'Planar 3' });
  api = new FakeApi({ gear: [gear] });
  const device = await openDevice(api);
  await device.sync();
  await device.gear.remove(gear.id);
  api.isReachable = false;

  await renderApp('/sync', api, device.services);

  expect(screen.getByText('Rega Planar 3')).toBeOnTheScreen();
});

test('a refused edit shows the reason and what was typed', async () => {
  await renderWithStoredEdit(refuseEdits);

  expect(screen.getByText(/deleted on another device/)).toBeOnTheScreen();
  expect(screen.getByText('Notes: With the insert')).toBeOnTheScreen();
});

test('Try again sends a refused edit again', async () => {
  await renderWithStoredEdit(refuseEdits);

  await pressButton('Try again');

  expect(api.requests.filter(({ method }) => method === 'patch')).toHaveLength(2);
});

test('Discard removes a refused edit', async () => {
  await renderWithStoredEdit(refuseEdits);

  await pressButton('Discard');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});
