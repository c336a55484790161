import { NetworkError } from '@/services/api/errors';
import { Session } from '@/services/auth/Session';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildAccount } from '@dev/api/rows';

import {
  createDelayedHandler,
  NEW_TOKENS,
  openSession,
  openSessionWithExpiredAccess,
} from './openSession';

const STORED_TOKENS = { access: 'access', refresh: 'refresh' };

function listRequests(api, path) {
  return api.requests.filter((request) => request.path === path);
}

describe('load', () => {
  test('opens the cached session with no request', async () => {
    const { api, session } = await openSession();

    expect(session.store.getState().account).toEqual(api.account);
    expect(api.requests).toEqual([]);
  });

  test('fetches the account when only the tokens are stored', async () => {
    const { api, services, session } = await openSession({ isSignedIn: false });
    await services.tokenStore.write(STORED_TOKENS);

    await session.load();

    expect(session.store.getState().account).toEqual(api.account);
  });

  test('restores an earlier sign-in', async () => {
    const { api, services, session } = await openSession({ isSignedIn: false });
    await session.signIn('mara@example.com', '123456');
    api.isReachable = false;
    const restartedSession = new Session(services);

    await restartedSession.load();

    expect(restartedSession.store.getState().account).toEqual(api.account);
  });
});

describe('refresh', () => {
  test('concurrent 401s cause one refresh', async () => {
    const { api, services, session } = await openSessionWithExpiredAccess();

    await Promise.all([session.reloadAccount(), session.reloadAccount(), session.reloadAccount()]);

    expect(listRequests(api, '/auth/refresh')).toHaveLength(1);
    expect(await services.tokenStore.read()).toEqual(NEW_TOKENS);
  });

  test('the repeated request keeps its body', async () => {
    const { api, session } = await openSessionWithExpiredAccess();
    const responses = [createErrorResponse(401, 'authentication_failed'), api.account];
    api.on('patch', '/account', () => responses.shift());

    await session.updateAccount({ bio: 'Mono only' });

    expect(listRequests(api, '/account').at(-1).body).toEqual({ bio: 'Mono only' });
  });

  test('a refusal ends the session', async () => {
    const { api, services, session } = await openSessionWithExpiredAccess();
    api.on('post', '/auth/refresh', () => createErrorResponse(401, 'refresh_refused'));

    await expect(session.reloadAccount()).rejects.toMatchObject({ code: 'refresh_refused' });

    expect(session.store.getState()).toMatchObject({ account: null, endReason: 'expired' });
    expect(await services.tokenStore.read()).toBeNull();
  });

  test('a refusal keeps the outbox', async () => {
    const { api, session, storage } = await openSessionWithExpiredAccess();
    await storage.write('outbox/1', { sequence: 1 });
    api.on('post', '/auth/refresh', () => createErrorResponse(401, 'refresh_refused'));

    await expect(session.reloadAccount()).rejects.toThrow();

    expect(await storage.read('outbox/1')).toEqual({ sequence: 1 });
  });

  test.each([
    ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
    ['a server error', () => createErrorResponse(500, 'server_error')],
    ['a rate limit', () => createErrorResponse(429, 'throttled')],
    ["a captive portal's page", () => new Response('<html>Log in</html>')],
    ["a captive portal's 401", () => new Response('<html>Log in</html>', { status: 401 })],
    ["a captive portal's JSON", () => Response.json({ captive: true })],
    ['an empty 200', () => new Response('', { headers: { 'Content-Length': '0' } })],
  ])('%s keeps the session', async (_, handleRefresh) => {
    const { api, services, session } = await openSessionWithExpiredAccess();
    api.on('post', '/auth/refresh', handleRefresh);

    await expect(session.reloadAccount()).rejects.toThrow();

    expect(session.store.getState().account).toEqual(api.account);
    expect(await services.tokenStore.read()).toEqual(STORED_TOKENS);
  });

  test('a lost response is recovered with the same refresh token', async () => {
    const { api, services, session } = await openSessionWithExpiredAccess();
    api.on('post', '/auth/refresh', () => Promise.reject(new TypeError('Connection reset')));
    await expect(session.reloadAccount()).rejects.toThrow(NetworkError);
    api.on('post', '/auth/refresh', () => NEW_TOKENS);

    await session.reloadAccount();

    expect(listRequests(api, '/auth/refresh').at(-1).body).toEqual({ refresh: 'refresh' });
    expect(await services.tokenStore.read()).toEqual(NEW_TOKENS);
  });

  test('a request is not repeated as the next user', async () => {
    const { api, session } = await openSessionWithExpiredAccess();
    const refresh = createDelayedHandler(NEW_TOKENS);
    api.on('post', '/auth/refresh', refresh.handle);
    const reload = session.reloadAccount();
    await refresh.started;
    await session.signOut();
    api.account = buildAccount({ id: 'next-user' });
    await session.signIn('theo@example.com', '123456');

    refresh.release();

    await expect(reload).rejects.toMatchObject({ status: 401 });
    expect(listRequests(api, '/account')).toHaveLength(1);
  });
});

test('a slow reload does not undo a later update', async () => {
  const { api, session } = await openSession();
  const staleAccount = createDelayedHandler(api.account);
  api.on('get', '/account', staleAccount.handle);
  const reload = session.reloadAccount();
  await session.updateAccount({ bio: 'Mono only' });

  staleAccount.release();
  await reload;

  expect(session.store.getState().account?.bio).toBe('Mono only');
});
