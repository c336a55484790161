import type { Page } from '@playwright/test';

import { pressButton, pressDialogButton } from './support/account';
import { getData } from './support/api';
import { expect, test } from './support/fixtures';
import type { TestUser } from './support/users';

async function openConsentPage(page: Page, buttonName: string): Promise<Page> {
  const consentPage = page.waitForEvent('popup');
  await pressButton(page, buttonName);
  return consentPage;
}

async function getReleaseIds(user: TestUser) {
  const { records } = await getData(user.api.GET('/sync', { params: { query: { cursor: 0 } } }));
  return records.map((record) => record.release_id);
}

test('acceptance check 3: import resumes without duplicates', async ({
  app,
  discogs,
  page,
  user,
}) => {
  const username = await discogs.linkAccount(user, 'collector_250');
  const faultId = await discogs.addFault({ username, page: 2, stall: true });
  await app.openAs(user, '/import');
  await pressButton(page, 'Import collection');
  await expect(page.getByLabel('100 of 250')).toBeVisible();

  await app.close();
  await expect
    .poll(async () => (await getData(user.api.GET('/imports'))).results[0]?.state, {
      timeout: 30_000,
    })
    .toBe('paused');
  await discogs.removeFault(faultId);
  await app.open('/import');
  await pressButton(page, 'Resume');

  await expect(page.getByText('All done.')).toBeVisible();
  await expect(page.getByText(/^\d+ of 250$/)).toBeVisible();
  const releaseIds = await getReleaseIds(user);
  expect([releaseIds.length, new Set(releaseIds).size]).toEqual([250, 250]);
});

test('authorizing Discogs links the account and imports it', async ({
  app,
  discogs,
  page,
  user,
}) => {
  const username = await discogs.createAccount('collector_250');
  await app.openAs(user, '/import');

  await discogs.authorizeOnConsentPage(await openConsentPage(page, 'Connect Discogs'), username);

  await expect(page.getByText(`Imported from Discogs as ${username}`)).toBeVisible();
});

test('declining leaves the account unlinked', async ({ app, page, user }) => {
  await app.openAs(user, '/import');

  const consentPage = await openConsentPage(page, 'Connect Discogs');
  await pressButton(consentPage, 'Decline');

  await expect.poll(() => consentPage.isClosed()).toBe(true);
  await expect(page.getByText('Discogs wasn’t connected')).toBeVisible();
  expect((await getData(user.api.GET('/account'))).catalog_linked).toBe(false);
});

test('disconnecting unlinks the account', async ({ app, discogs, page, user }) => {
  await discogs.linkAccount(user, 'collector_0');
  await app.openAs(user, '/import');

  await pressButton(page, 'Disconnect');
  await pressDialogButton(page, 'Disconnect');

  await expect(page.getByRole('button', { name: 'Connect Discogs' })).toBeVisible();
  expect((await getData(user.api.GET('/account'))).catalog_linked).toBe(false);
});

test('reconnecting continues an import whose token was revoked', async ({
  app,
  discogs,
  page,
  user,
}) => {
  const username = await discogs.linkAccount(user, 'collector_250');
  await discogs.revokeTokens(username);
  await app.openAs(user, '/import');
  await pressButton(page, 'Import collection');

  await discogs.authorizeOnConsentPage(await openConsentPage(page, 'Reconnect'), username);

  await expect(page.getByLabel('250 of 250')).toBeVisible();
});

test('a cancelled import keeps its records, and the next adds the rest', async ({
  app,
  discogs,
  page,
  user,
}) => {
  const username = await discogs.linkAccount(user, 'collector_250');
  const faultId = await discogs.addFault({ username, page: 2, status: 500 });
  await app.openAs(user, '/import');
  await pressButton(page, 'Import collection');
  await page.getByRole('button', { name: 'Resume' }).waitFor();
  await pressButton(page, 'Cancel import');
  await pressDialogButton(page, 'Cancel import');
  await page.getByText('Cancelled.').waitFor();
  expect(await getReleaseIds(user)).toHaveLength(100);
  await discogs.removeFault(faultId);

  await pressButton(page, 'New import');
  await pressButton(page, 'Import collection');

  await expect(page.getByLabel('250 of 250')).toBeVisible();
  expect(await getReleaseIds(user)).toHaveLength(250);
});

test('skipped extra copies can be added', async ({ app, discogs, page, user }) => {
  await discogs.linkAccount(user, 'collector_450');
  await app.openAs(user, '/import');
  await pressButton(page, 'Import collection');

  await pressButton(page, /Extra copies/);
  await pressButton(page, 'Add all 11');
  await pressDialogButton(page, 'Add');

  await expect(page.getByText('11 records added to your collection')).toBeVisible();
  expect(await getReleaseIds(user)).toHaveLength(443);
});
