import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@/testing/pressButton';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildNotification, buildProfile } from '@dev/api/profileRows';
import { buildAccount } from '@dev/api/rows';

function createApi() {
  const api = new FakeApi();
  api.on('get', '/users/{handle}', () => buildProfile());
  api.on('get', '/posts', () => ({ results: [], next_cursor: null }));
  return api;
}

function listWrites(api: FakeApi) {
  return api.requests.filter(({ method }) => method !== 'get');
}

describe('a collector’s profile', () => {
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
});

describe('the inbox', () => {
  test('the badge refreshes by itself', async () => {
    const { api } = await renderApp('/profile', createApi());
    api.on('get', '/notifications/unread-count', () => ({ unread_count: 3 }));

    await advanceTime(31_000);

    expect(screen.getByRole('button', { name: 'Inbox, 3 unread' })).toBeOnTheScreen();
  });

  test('opening it marks entries read up to the newest one shown', async () => {
    const api = createApi();
    const entry = buildNotification();
    api.on('get', '/notifications', () => ({ results: [entry], next_cursor: null }));

    await renderApp('/inbox', api);

    expect(listWrites(api)).toMatchObject([
      { path: '/notifications/read', body: { until: entry.created_at } },
    ]);
  });
});

describe('Settings', () => {
  test('a privacy change that fails leaves the collection private', async () => {
    const { api } = await renderApp('/settings');
    api.on('patch', '/account', () => createErrorResponse(500, 'server_error'));

    fireEvent(screen.getByRole('switch', { name: 'Public collection' }), 'valueChange', true);
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Public collection' })).not.toBeChecked();
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  test('a suspended user is told', async () => {
    await renderApp('/settings', new FakeApi({ account: buildAccount({ suspended: true }) }));

    expect(screen.getByText('Your account is suspended.')).toBeOnTheScreen();
  });
});
