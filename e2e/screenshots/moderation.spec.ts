import { toLocalDate } from '../../src/core/localDate';
import { getData } from '../support/api';
import { addresses } from '../support/environment';
import { addPost } from '../support/feed';
import { expect, test } from '../support/fixtures';
import {
  createModerator,
  createReportedPost,
  openSection,
  scrollToCase,
} from '../support/moderation';
import { saveScreenshots } from '../support/screenshots';

const MODERATION_URLS = `${addresses.apiUrl}/moderation/**`;

test.describe.configure({ timeout: 180_000 });

test('moderator tab', async ({ app, page, user }) => {
  const query = { date: toLocalDate(new Date()) };
  const prompt = await getData(user.api.GET('/prompts/daily', { params: { query } }));
  await addPost(user, { text: 'Embers.', prompt_id: prompt.id });
  await app.openAs(await createModerator(), '/moderator');
  await expect(page.getByText('Hidden', { exact: true }).first()).toBeVisible();
  await saveScreenshots(page, 'moderator-queue');
  await page.setViewportSize({ width: 320, height: 640 });
  await saveScreenshots(page, 'moderator-queue-narrow');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 700);
  await saveScreenshots(page, 'moderator-queue-scrolled');

  await openSection(page, 'Prompts');
  await expect(page.getByText(/^Today/)).toBeVisible();
  await saveScreenshots(page, 'moderator-prompts');
  await page.getByText(/^Today/).click();
  await expect(page.getByText(/so it can’t change/)).toBeVisible();
  await saveScreenshots(page, 'moderator-prompt-answered');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByText(/a shop owner talked you into/).click();
  await expect(page.getByLabel('Your question')).toBeVisible();
  await saveScreenshots(page, 'moderator-prompt-form');
  await page.getByRole('button', { name: 'Close' }).click();

  await openSection(page, 'Rooms');
  await expect(page.getByRole('button', { name: /^Join/ }).first()).toBeVisible();
  await saveScreenshots(page, 'moderator-rooms');
  await page.getByRole('button', { name: 'New room' }).click();
  await page.getByRole('button', { name: 'Create room' }).click();
  await saveScreenshots(page, 'moderator-room-form');
  await page.getByRole('button', { name: 'Close' }).click();

  await openSection(page, 'Suspended');
  await expect(page.getByText('promo_wax_24')).toBeVisible();
  await saveScreenshots(page, 'moderator-suspended');
  await openSection(page, 'Log');
  await expect(page.getByText(/By an administrator/).first()).toBeVisible();
  await saveScreenshots(page, 'moderator-log');

  await openSection(page, 'Reports');
  await app.goOffline();
  await expect(page.getByText('Offline.').first()).toBeVisible();
  await saveScreenshots(page, 'moderator-offline');
});

test('moderator tab without data', async ({ app, page }) => {
  let sendResponses = () => {};
  const barrier = new Promise<void>((resolve) => (sendResponses = resolve));
  await page.route(MODERATION_URLS, async (route) => {
    await barrier;
    await route.fulfill({ status: 500, json: { code: 'server_error', detail: '', fields: {} } });
  });
  await app.openAs(await createModerator(), '/moderator');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshots(page, 'moderator-loading');

  sendResponses();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await saveScreenshots(page, 'moderator-error');

  await page.route(MODERATION_URLS, (route) =>
    route.fulfill({ json: { results: [], next_cursor: null } }),
  );
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('All quiet')).toBeVisible();
  await saveScreenshots(page, 'moderator-queue-empty');
  await openSection(page, 'Suspended');
  await expect(page.getByText('Nobody is suspended')).toBeVisible();
  await saveScreenshots(page, 'moderator-suspended-empty');
  await openSection(page, 'Log');
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await saveScreenshots(page, 'moderator-log-empty');
});

test('report sheet and a long case', async ({ app, page }) => {
  const moderator = await createModerator();
  const text = 'Sealed originals at prices that you will not believe. '.repeat(8).trim();
  const { handle } = await createReportedPost(moderator, text, 1);
  await app.openAs(moderator, '/feed');
  await page.getByRole('button', { name: new RegExp(`options.*${handle}`, 'i') }).click();
  await page.getByRole('button', { name: 'Report post' }).click();
  await expect(page.getByRole('radio', { name: 'Spam' })).toBeInViewport();
  await saveScreenshots(page, 'report-sheet');

  await page.getByRole('radio', { name: 'Something else' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Tell the moderators what’s wrong.')).toBeVisible();
  await saveScreenshots(page, 'report-sheet-invalid');

  await page.getByLabel('What should the moderators know?').fill('Posts this daily. '.repeat(9));
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByRole('tab', { name: 'Moderator' }).click();
  await (await scrollToCase(page, handle)).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'moderator-case-long');
});
