import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/testing/createFakeServices';
import { renderApp } from '@/testing/renderApp';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildAccount, buildRecord } from '@dev/api/rows';

test('a signed-out user lands on Sign-in', async () => {
  const api = new FakeApi();

  await renderApp('/', api, createFakeServices(api, { isSignedIn: false }));

  expect(screen).toHavePathname('/sign-in');
});

test('an account that has not finished Setup lands on Setup', async () => {
  await renderApp('/', new FakeApi({ account: buildAccount({ setup_completed: false }) }));

  expect(screen).toHavePathname('/setup');
});

test('the cached session opens Collection while the server is unreachable', async () => {
  const { api, services } = await renderApp('/', new FakeApi({ records: [buildRecord()] }));
  screen.unmount();
  api.isReachable = false;

  await renderApp('/', api, services);

  expect(screen.getByText('Blue Hours')).toBeOnTheScreen();
});

test('a refused refresh returns to Sign-in', async () => {
  const api = new FakeApi();
  api.on('get', '/sync', () => createErrorResponse(401, 'authentication_failed'));
  api.on('post', '/auth/refresh', () => createErrorResponse(401, 'refresh_refused'));

  await renderApp('/', api);

  expect(screen).toHavePathname('/sign-in');
});

test('an unknown link says so', async () => {
  await renderApp('/nowhere');

  expect(screen.getByRole('heading', { name: 'Nothing on this side' })).toBeOnTheScreen();
});
