import type { Route } from '@playwright/test';

import {
  createThread,
  findRoom,
  getBubble,
  openMessageMenu,
  sendConfirmedMessage,
  sendMessage,
  SocketProxy,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getUserParams } from '../support/profiles';
import { saveScreenshots } from '../support/screenshots';
import { createUser } from '../support/users';

test.describe.configure({ timeout: 300_000 });

test('rooms', async ({ app, page, mara }) => {
  const proxy = new SocketProxy();
  // No message reaches the server, which leaves the seeded data as it is.
  proxy.isLosingMessages = true;
  await proxy.attach(page);
  await app.openAs(mara, '/messages');
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await expect(page.getByRole('link', { name: 'Spiritual Jazz' })).toBeVisible();
  await saveScreenshots(page, 'chat-joined-rooms');

  await page.getByRole('link', { name: 'Spiritual Jazz' }).click();
  await expect(page.getByText('here now')).toBeVisible();
  await saveScreenshots(page, 'chat-room');

  await page.getByRole('link', { name: 'here now' }).click();
  await expect(page.getByRole('link', { name: 'amara_grooves' })).toBeVisible();
  await saveScreenshots(page, 'chat-members');
  await page.getByRole('tab', { name: 'Here now' }).click();
  await expect(page.getByRole('link', { name: 'mara_spins' })).toBeVisible();
  await saveScreenshots(page, 'chat-here-now');
  await page.goBack();

  await getBubble(page, 'Found a clean mono').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'chat-room-earlier');
  await page.getByRole('button', { name: 'Go to the latest message' }).click();
  await openMessageMenu(page, 'Correct choice');
  await expect(page.getByRole('button', { name: 'Report message' })).toBeVisible();
  await saveScreenshots(page, 'chat-message-menu');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await sendMessage(page, 'Flipping it now.');
  await expect(page.getByText('Not sent.')).toBeVisible();
  await sendMessage(page, 'Side B is the better side anyway.');
  await page.getByRole('textbox', { name: 'Message' }).fill('Who engineered that session?');
  await proxy.drop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await saveScreenshots(page, 'chat-unsent');

  await app.goOffline();
  await expect(page.getByText('Offline.').last()).toBeVisible();
  await page.setViewportSize({ width: 320, height: 640 });
  await saveScreenshots(page, 'chat-offline-narrow');
});

test('threads', async ({ app, page, mara }) => {
  // The seeded messages stay unread.
  await page.route(/\/read$/, (route) => route.fulfill({ status: 204 }));
  await app.openAs(mara, '/messages');
  await expect(page.getByRole('link', { name: 'unread' }).first()).toBeVisible();
  await saveScreenshots(page, 'chat-threads');

  await page.getByRole('link', { name: 'take it tonight' }).click();
  await expect(getBubble(page, 'take it tonight')).toBeVisible();
  await saveScreenshots(page, 'chat-thread');
  await page.goBack();

  const heldRequest = new Promise<Route>((resolve) => page.route(/\/conversations\//, resolve));
  await page.getByRole('link', { name: 'stiffeners' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshots(page, 'chat-loading');
  const json = { code: 'server_error', detail: '', fields: {} };
  await (await heldRequest).fulfill({ status: 500, json });
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await saveScreenshots(page, 'chat-error');
});

test('empty states', async ({ app, page, user }) => {
  await app.openAs(user, '/messages');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await saveScreenshots(page, 'chat-threads-empty');
  await page.getByRole('tab', { name: 'Rooms' }).click();
  await expect(page.getByText('No rooms yet')).toBeVisible();
  await saveScreenshots(page, 'chat-joined-rooms-empty');

  await app.open(`/room/${(await findRoom(user, 'Concert Hall')).id}`);
  await expect(page.getByText('Drop the needle')).toBeVisible();
  await saveScreenshots(page, 'chat-room-empty');

  await app.open(`/messages/${(await createThread(user, await createUser())).id}`);
  await expect(page.getByText('Start the conversation')).toBeVisible();
  await saveScreenshots(page, 'chat-thread-empty');
  await page.getByRole('textbox', { name: 'Message' }).fill('Is it still available? '.repeat(90));
  await saveScreenshots(page, 'chat-too-long');
});

test('a thread after a block', async ({ app, page, user }) => {
  const seller = await createUser();
  await app.openAs(user, `/messages/${(await createThread(user, seller)).id}`);
  await sendConfirmedMessage(page, 'I’d rather pay in the app.');
  await seller.api.PUT('/users/{handle}/block', getUserParams(user));
  await sendMessage(page, 'Are you still there?');
  await expect(page.getByText('This conversation has ended.')).toBeVisible();
  await saveScreenshots(page, 'chat-thread-ended');

  await page.getByRole('button', { name: 'View profile' }).click();
  await expect(page.getByText('This profile isn’t available')).toBeVisible();
  await saveScreenshots(page, 'chat-profile-unavailable');

  await page.goBack();
  await page.reload();
  await expect(page.getByText('This conversation isn’t available')).toBeVisible();
  await saveScreenshots(page, 'chat-thread-unavailable');
});
