import { getUserStorage } from '@/db/keyValueStore';
import { NetworkError } from '@/services/api/errors';
import { Session } from '@/services/auth/Session';
import { createFakeServices } from '@/testing/createFakeServices';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { buildAccount } from '@dev/api/rows';

const STORED_TOKENS = { access: 'access', refresh: 'refresh' };
const NEW_TOKENS = { access: 'new-access', refresh: 'new-refresh' };
const PHOTO_ENTRY = {
  sequence: 1,
  operation: { type: 'addRecordPhoto', recordId: 'record', mediaId: 'unsent-photo' },
};

async function openSession({ isSignedIn = true } = {}) {
  const api = new FakeApi();
  const services = createFakeServices(api, { isSignedIn });
  const session = new Session(services);
  await session.load();
  return {
    api,
    services,
    session,
    storage: getUserStorage(services.keyValueStore, api.account.id),
  };
}

async function openSessionWithExpiredAccess() {
  const context = await openSession();
  const { api } = context;
  api.on('post', '/auth/refresh', () => NEW_TOKENS);
  api.on('get', '/account', ({ headers }) =>
    headers.get('Authorization') === `Bearer ${NEW_TOKENS.access}`
      ? api.account
      : createErrorResponse(401, 'authentication_failed'),
  );
  return context;
}

function listRequests(api, path) {
  return api.requests.filter((request) => request.path === path);
}

/** A handler that answers `body` only after `release`. `started` resolves once it is called. */
function createDelayedHandler(body) {
  let release, notifyStarted;
  const started = new Promise((resolve) => (notifyStarted = resolve));
  const released = new Promise((resolve) => (release = resolve));
  const handle = async () => {
    notifyStarted();
    await released;
    return body;
  };
  return { handle, started, release };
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

describe('an account that another phone deleted', () => {
  async function openDeletedAccount() {
    const context = await openSessionWithExpiredAccess();
    await context.storage.write('cache/manifest', {});
    await context.storage.write('outbox/1', PHOTO_ENTRY);
    context.api.on('post', '/auth/refresh', () => createErrorResponse(401, 'account_deleted'));
    await expect(context.session.reloadAccount()).rejects.toThrow();
    return context;
  }

  test('ends the session', async () => {
    const { session } = await openDeletedAccount();

    expect(session.store.getState()).toMatchObject({ account: null, endReason: 'accountDeleted' });
  });

  test('leaves no stored data', async () => {
    const { services } = await openDeletedAccount();

    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  });

  test('leaves no reminder or cached image', async () => {
    const { services } = await openDeletedAccount();

    expect(services.reminders.replaceAll).toHaveBeenCalledWith([]);
    expect(services.imageCache.clear).toHaveBeenCalled();
  });
});

describe('a sign-out without a connection', () => {
  const waitForRequests = () => new Promise((resolve) => setTimeout(resolve));

  async function signOutOffline() {
    const context = await openSession();
    context.api.isReachable = false;
    await context.session.signOut();
    await waitForRequests();
    context.api.isReachable = true;
    const revokedBody = new Promise((resolve) =>
      context.api.on('post', '/auth/sign-out', ({ body }) => resolve(body)),
    );
    return { ...context, revokedBody };
  }

  test('is sent when the network returns', async () => {
    const { services, revokedBody } = await signOutOffline();
    const [[reportNetwork]] = jest.mocked(services.networkMonitor.subscribe).mock.calls;

    reportNetwork(true);

    expect(await revokedBody).toEqual({ refresh: 'refresh' });
  });

  test('is sent once another request has reached the server', async () => {
    const { session, revokedBody } = await signOutOffline();

    await session.sendCode('theo@example.com');

    expect(await revokedBody).toEqual({ refresh: 'refresh' });
  });

  test('is sent after a restart', async () => {
    const { services, revokedBody } = await signOutOffline();

    await new Session(services).load();

    expect(await revokedBody).toEqual({ refresh: 'refresh' });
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

describe('signOut', () => {
  test('revokes the session', async () => {
    const { api, session } = await openSession();
    const revokedBody = new Promise((resolve) =>
      api.on('post', '/auth/sign-out', ({ body }) => resolve(body)),
    );

    await session.signOut();

    expect(await revokedBody).toEqual({ refresh: 'refresh' });
  });

  test('clears the tokens and data even with the server unreachable', async () => {
    const { api, services, session, storage } = await openSession();
    await storage.write('cache/records', []);
    api.isReachable = false;

    await session.signOut();

    expect(session.store.getState()).toMatchObject({ account: null, endReason: 'signedOut' });
    expect(await services.tokenStore.read()).toBeNull();
    expect(await services.keyValueStore.getAllKeys()).toEqual([]);
  });

  test('ends the session even if its revocation cannot be stored', async () => {
    const { services, session } = await openSession();
    jest.spyOn(services.revocationStore, 'write').mockRejectedValue(new Error('Keychain error'));

    await session.signOut();

    expect(await services.tokenStore.read()).toBeNull();
  });

  test("keeps another user's outbox", async () => {
    const { services, session } = await openSession();
    const otherStorage = getUserStorage(services.keyValueStore, 'other-user');
    await otherStorage.write('outbox/1', PHOTO_ENTRY);

    await session.signOut();

    expect(await otherStorage.read('outbox/1')).toEqual(PHOTO_ENTRY);
  });

  test('removes the photo files of drafts and unsent edits', async () => {
    const { services, session, storage } = await openSession();
    await storage.write('outbox/1', PHOTO_ENTRY);
    await services.photoFiles.save('unsent-photo', 'file:///picked.jpg');
    await services.photoFiles.save('draft-photo', 'file:///picked.jpg');

    await session.signOut();

    expect(await services.photoFiles.open('unsent-photo')).toBeNull();
    expect(await services.photoFiles.open('draft-photo')).toBeNull();
  });

  test("keeps the photo files of another user's outbox", async () => {
    const { services, session } = await openSession();
    await getUserStorage(services.keyValueStore, 'other-user').write('outbox/1', PHOTO_ENTRY);
    await services.photoFiles.save('unsent-photo', 'file:///picked.jpg');

    await session.signOut();

    expect(await services.photoFiles.open('unsent-photo')).not.toBeNull();
  });

  test('is not undone by a refresh in progress', async () => {
    const { api, services, session } = await openSessionWithExpiredAccess();
    const refresh = createDelayedHandler(NEW_TOKENS);
    api.on('post', '/auth/refresh', refresh.handle);
    const reload = session.reloadAccount();
    await refresh.started;

    await session.signOut();
    refresh.release();

    await expect(reload).rejects.toThrow();
    expect(await services.tokenStore.read()).toBeNull();
  });
});
