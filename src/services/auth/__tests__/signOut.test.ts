import { getUserStorage } from '@/db/keyValueStore';
import { Session } from '@/services/auth/Session';
import { createErrorResponse } from '@dev/api/FakeRouter';

import {
  createDelayedHandler,
  NEW_TOKENS,
  openSession,
  openSessionWithExpiredAccess,
} from './openSession';

const PHOTO_ENTRY = {
  sequence: 1,
  operation: { type: 'addRecordPhoto', recordId: 'record', mediaId: 'unsent-photo' },
};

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
