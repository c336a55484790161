import { getUserStorage } from '@/db/keyValueStore';
import { Session } from '@/services/auth/Session';
import { createFakeServices } from '@/testing/createFakeServices';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';

export const NEW_TOKENS = { access: 'new-access', refresh: 'new-refresh' };

export async function openSession({ isSignedIn = true } = {}) {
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

export async function openSessionWithExpiredAccess() {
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

/** A handler that answers `body` only after `release`. `started` resolves once it is called. */
export function createDelayedHandler(body) {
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
