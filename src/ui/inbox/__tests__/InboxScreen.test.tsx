import { screen } from 'expo-router/testing-library';

import { advanceTime, renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { buildNotification } from '@dev/api/profileRows';

test('the badge refreshes by itself', async () => {
  const { api } = await renderApp('/profile');
  api.on('get', '/notifications/unread-count', () => ({ unread_count: 3 }));

  await advanceTime(31_000);

  expect(screen.getByRole('button', { name: 'Inbox, 3 unread' })).toBeOnTheScreen();
});

test('opening the inbox marks entries read up to the newest one shown', async () => {
  const api = new FakeApi();
  const entry = buildNotification();
  api.on('get', '/notifications', () => ({ results: [entry], next_cursor: null }));

  await renderApp('/inbox', api);

  expect(api.requests.filter(({ method }) => method !== 'get')).toMatchObject([
    { path: '/notifications/read', body: { until: entry.created_at } },
  ]);
});
