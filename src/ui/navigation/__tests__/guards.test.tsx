import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/testing/createFakeServices';
import { advanceTime, renderApp } from '@/testing/renderApp';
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

describe('after a crash', () => {
  let services;

  beforeEach(async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const api = new FakeApi();
    services = createFakeServices(api);
    jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    await renderApp('/', api, services);
  });
  afterEach(() => jest.mocked(console.error).mockRestore());

  test('the error is reported', () => {
    expect(services.crashReporter.report).toHaveBeenCalledWith(new Error('I/O error'));
  });

  test('Try again reopens the app', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'Collection' })).toBeOnTheScreen();
  });
});
