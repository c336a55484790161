import { screen } from 'expo-router/testing-library';

import { pressButton } from '@/testing/pressButton';
import { renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildProfile } from '@dev/api/profileRows';

function createApi(profile = buildProfile()) {
  const api = new FakeApi();
  api.on('get', '/users/{handle}', () => profile);
  api.on('get', '/posts', () => ({ results: [], next_cursor: null }));
  return api;
}

function listWrites(api: FakeApi) {
  return api.requests.filter(({ method }) => method !== 'get');
}

test('a public profile shows its streak and record count', async () => {
  await renderApp(
    '/user/theo_digs',
    createApi(buildProfile({ streak_days: 47, record_count: 152 })),
  );

  expect(screen.getByText('47-day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('152 records')).toBeOnTheScreen();
});

test('a private profile has no record count', async () => {
  await renderApp('/user/theo_digs', createApi());

  expect(screen.getByText('This collection is private')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/ records$/)).toBeNull();
});

test('Follow changes before the server answers', async () => {
  const api = createApi();
  api.on('put', '/users/{handle}/follow', () => new Promise<undefined>(() => undefined));
  await renderApp('/user/theo_digs', api);

  await pressButton('Follow theo_digs');

  expect(screen.getByRole('button', { name: 'Unfollow theo_digs' })).toBeOnTheScreen();
});

test('a refused follow is undone and explained', async () => {
  const api = createApi();
  api.on('put', '/users/{handle}/follow', () => createErrorResponse(403, 'account_suspended'));
  await renderApp('/user/theo_digs', api);

  await pressButton('Follow theo_digs');

  expect(screen.getByRole('button', { name: 'Follow theo_digs' })).toBeOnTheScreen();
  expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
});

test('offline, the profile stays and Follow is disabled', async () => {
  const { api } = await renderApp('/user/theo_digs', createApi());
  api.isReachable = false;

  await pressButton('Follow theo_digs');

  expect(screen.getByText('Offline.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Follow theo_digs' })).toBeDisabled();
});

test('declining the confirmation does not block', async () => {
  const { api, services } = await renderApp('/user/theo_digs', createApi());
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);
  await pressButton('More actions');

  await pressButton(/^Block/);

  expect(services.dialogs.confirm).toHaveBeenCalled();
  expect(listWrites(api)).toEqual([]);
});
