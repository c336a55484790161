import type { Page } from '@playwright/test';

import type { components } from '../../src/services/api/schema';
import { pressDialogButton } from '../support/account';
import { getData } from '../support/api';
import { addresses } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import type { TestUser } from '../support/users';

const IMPORTS_URL = `${addresses.apiUrl}/imports`;

async function captureWhenVisible(page: Page, text: string, name: string) {
  await expect(page.getByText(text).first()).toBeVisible();
  await saveScreenshots(page, `import-${name}`);
}

function startImport(user: TestUser) {
  return user.api.POST('/imports', { body: { id: crypto.randomUUID() } });
}

/** Holds the job at states that the server leaves within seconds, or that would slow other tests. */
async function overrideJob(
  page: Page,
  user: TestUser,
  fields: Partial<components['schemas']['ImportJob']>,
) {
  const { results } = await getData(user.api.GET('/imports'));
  const json = { results: [{ ...results[0], ...fields }], next_cursor: null };
  await page.route(IMPORTS_URL, (route) => route.fulfill({ json }));
}

test('before an import', async ({ app, discogs, page, user }) => {
  await app.openAs(user, '/import');
  await captureWhenVisible(page, 'Connect Discogs', 'not-linked');

  await discogs.linkAccount(user, 'collector_0');
  await app.open('/import');
  await captureWhenVisible(page, 'Import collection', 'ready');

  await page.getByRole('button', { name: 'Import collection' }).click();
  await captureWhenVisible(page, 'Nothing to import', 'empty');
});

test('without Discogs credentials', async ({ app, page, user }) => {
  const json = { ...user.account, catalog_available: false };
  await page.route(`${addresses.apiUrl}/account`, (route) => route.fulfill({ json }));
  await app.openAs(user, '/import');
  await captureWhenVisible(page, 'isn’t available here yet', 'unavailable');
});

test('loading and unreachable', async ({ app, page, user }) => {
  await page.route(IMPORTS_URL, () => undefined);
  await app.openAs(user, '/import');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await saveScreenshots(page, 'import-loading');

  await app.disconnectServer();
  await app.open('/import');
  await captureWhenVisible(page, 'You’re offline', 'unreachable');
});

test('running and interrupted', async ({ app, discogs, page, user }) => {
  const username = await discogs.linkAccount(user, 'collector_450');
  await discogs.addFault({ username, page: 4, status: 500, count: 1 });
  await startImport(user);
  await app.openAs(user, '/import');
  await captureWhenVisible(page, 'Discogs isn’t answering', 'paused');

  await overrideJob(page, user, { state: 'running', pause_reason: null });
  await app.open('/');
  await captureWhenVisible(page, '300/450', 'banner');

  await page.getByRole('button', { name: /^Importing/ }).click();
  await captureWhenVisible(page, 'The import keeps going', 'running');

  await overrideJob(page, user, { state: 'running', pause_reason: null, is_waiting: true });
  await captureWhenVisible(page, 'Waiting for Discogs.', 'waiting');

  await page.unrouteAll();
  await discogs.revokeTokens(username);
  await page.getByRole('button', { name: 'Resume' }).click();
  await captureWhenVisible(page, 'Reconnect to carry on', 'reconnect');

  await app.goOffline();
  await captureWhenVisible(page, 'This needs a connection', 'offline');

  await app.goOnline();
  await page.getByRole('button', { name: 'Cancel import' }).click();
  await pressDialogButton(page, 'Cancel import');
  await captureWhenVisible(page, 'Cancelled.', 'cancelled');
});

test('summary and skipped items', async ({ app, discogs, page, user }) => {
  await discogs.linkAccount(user, 'collector_450');
  await startImport(user);
  await app.openAs(user, '/import');
  await expect(page.getByText(/ of 432$/)).toBeVisible();
  await captureWhenVisible(page, 'All done.', 'done');

  await page.getByRole('link', { name: 'Data provided by Discogs.' }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'import-done-scrolled');

  await page.getByRole('button', { name: 'Extra copies' }).click();
  await expect(page.getByText('Add', { exact: true }).first()).toBeVisible();
  await saveScreenshots(page, 'import-skipped');

  await page.getByRole('button', { name: 'Add all 11' }).click();
  await pressDialogButton(page, 'Add');
  await captureWhenVisible(page, 'Nothing left here', 'skipped-empty');
});
