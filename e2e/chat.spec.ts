import type { Browser, Page } from '@playwright/test';

import { getData } from './support/api';
import { AppDriver } from './support/appDriver';
import {
  createThread,
  findRoom,
  getBubble,
  openMessageMenu,
  sendConfirmedMessage,
  sendMessage,
  SocketProxy,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { createModerator } from './support/moderation';
import { getUserParams } from './support/profiles';
import { createUser, type TestUser } from './support/users';

async function openSecondBrowser(browser: Browser, user: TestUser, path: string) {
  const page = await browser.newPage();
  await new AppDriver(page).openAs(user, path);
  return page;
}

async function reportMessage(page: Page, text: string) {
  await openMessageMenu(page, text);
  await page.getByRole('button', { name: 'Report message' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}

async function expectOpenCase(text: string) {
  const moderator = await createModerator();
  await expect
    .poll(async () => (await getData(moderator.api.GET('/moderation/cases'))).results)
    .toContainEqual(expect.objectContaining({ target_type: 'message', text }));
}

test('two browsers chat in a room across a dropped connection', async ({
  app,
  browser,
  page,
  user,
}) => {
  test.slow();
  // The room keeps the messages of earlier runs.
  const addHandle = (text: string) => `${text} (${user.account.handle})`;
  const roomPath = `/room/${(await findRoom(user, 'Perfect Pop')).id}`;
  const proxy = new SocketProxy();
  await proxy.attach(page);
  await app.openAs(user, roomPath);
  const otherPage = await openSecondBrowser(browser, await createUser(), roomPath);
  await page.getByRole('button', { name: 'Join room' }).click();
  await otherPage.getByRole('button', { name: 'Join room' }).click();
  await expect(page.getByText('2 here now')).toBeVisible();

  await sendConfirmedMessage(otherPage, addHandle('Sent in error'));
  await expect(getBubble(page, addHandle('Sent in error'))).toBeVisible();

  await proxy.drop();
  await page.getByRole('textbox', { name: 'Message' }).fill(addHandle('Typed during the drop'));
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await expect(otherPage.getByText('1 here now')).toBeVisible();
  await sendConfirmedMessage(otherPage, addHandle('Missed'));
  await openMessageMenu(otherPage, addHandle('Sent in error'));
  await otherPage.getByRole('button', { name: 'Delete message' }).click();
  await expect(getBubble(otherPage, addHandle('Sent in error'))).toBeHidden();

  proxy.restore();
  await expect(getBubble(page, addHandle('Missed'))).toHaveCount(1, { timeout: 40_000 });
  await expect(getBubble(page, addHandle('Sent in error'))).toBeHidden();
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(getBubble(otherPage, addHandle('Typed during the drop'))).toHaveCount(1);
  await otherPage.close();
});

test('a seller reads and answers a question about a listing', async ({
  app,
  browser,
  page,
  user,
}) => {
  test.slow();
  const seller = await createUser();
  const thread = await createThread(user, seller);
  await app.openAs(user, `/messages/${thread.id}`);
  await expect(page.getByRole('link', { name: /Slow Burn/ })).toBeVisible();
  await sendConfirmedMessage(page, 'Any seam splits?');

  const sellerPage = await openSecondBrowser(browser, seller, '/messages');
  await sellerPage.getByRole('link', { name: '1 unread message' }).click();
  await sendConfirmedMessage(sellerPage, 'None at all.');
  await expect(getBubble(page, 'None at all.')).toBeVisible();

  await sellerPage.goBack();
  await expect(sellerPage.getByRole('link', { name: 'You: None at all.' })).toBeVisible();
  await expect(sellerPage.getByRole('link', { name: 'unread' })).toBeHidden();
  await sellerPage.close();
});

test('a reported message reaches the moderators', async ({ app, browser, page, user }) => {
  test.slow();
  const text = `Cheap bootlegs here (${user.account.handle})`;
  const roomPath = `/room/${(await findRoom(user, 'Front Porch')).id}`;
  const authorPage = await openSecondBrowser(browser, await createUser(), roomPath);
  await authorPage.getByRole('button', { name: 'Join room' }).click();
  await sendConfirmedMessage(authorPage, text);
  await authorPage.close();
  await app.openAs(user, roomPath);

  await reportMessage(page, text);

  await expectOpenCase(text);
});

test('a message is reported after its author has blocked the reader', async ({
  app,
  browser,
  page,
  user,
}) => {
  test.slow();
  const seller = await createUser();
  const text = `Pay me outside the app (${seller.account.handle})`;
  const threadPath = `/messages/${(await createThread(user, seller)).id}`;
  const sellerPage = await openSecondBrowser(browser, seller, threadPath);
  await sendConfirmedMessage(sellerPage, text);
  await sellerPage.close();
  await app.openAs(user, threadPath);
  await expect(getBubble(page, text)).toBeVisible();

  await seller.api.PUT('/users/{handle}/block', getUserParams(user));
  await sendMessage(page, 'Are you still there?');
  await expect(page.getByText('This conversation has ended.')).toBeVisible();
  await reportMessage(page, text);

  await expectOpenCase(text);
});
