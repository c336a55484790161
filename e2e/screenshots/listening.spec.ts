import { getData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { addDailySpins } from '../support/spins';
import { addRecord } from '../support/users';

const LONG_RECORD = {
  artist: 'The Metropolitan Orchestra of Improvised and Incidental Music',
  title: 'Seventeen Variations on a Theme That Nobody Quite Remembers, Volume Two',
  variant: 'Red marbled',
};

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
]) {
  test(`listening with two years of spins at ${viewport.width}`, async ({ app, mara, page }) => {
    const saveScreen = (name: string) => saveScreenshots(page, `${name}-${viewport.width}`);
    const getButton = (name: string | RegExp) => page.getByRole('button', { name });
    await page.setViewportSize(viewport);
    await app.openAs(mara, '/listening');
    await expect(page.getByRole('heading', { name: '12 days' })).toBeVisible();
    await saveScreen('listening');

    await getButton('Previous month').click();
    await getButton(/ · [3-7] spins/)
      .first()
      .click();
    await expect(getButton(/^Remove/).first()).toBeInViewport();
    await saveScreen('listening-day');
    await getButton('Close').click();

    await page.getByRole('switch', { name: 'Daily reminder' }).click();
    await page.getByLabel('Remind me at').scrollIntoViewIfNeeded();
    await saveScreen('listening-reminder');

    for (const name of ['7 days, reached', '30 days, reached', '100 days, not reached yet']) {
      await getButton(name).click();
      await saveScreen(`listening-milestone-${parseInt(name)}`);
      await getButton('Close').click();
    }

    await getButton(/Spin history/).click();
    await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
    await saveScreen('listening-history');

    await app.open('/listening/log');
    await expect(page.getByRole('searchbox')).toBeVisible();
    await saveScreen('listening-log');
    await page.getByRole('searchbox').fill('zzzz');
    await saveScreen('listening-log-no-match');
  });
}

test('listening on first use', async ({ app, page, user }) => {
  await app.openAs(user, '/listening');
  await expect(page.getByText('Nothing to play yet')).toBeVisible();
  await saveScreenshots(page, 'listening-no-records');

  await app.open('/listening/history');
  await expect(page.getByText('No spins yet')).toBeVisible();
  await saveScreenshots(page, 'listening-history-empty');

  await addRecord(user, LONG_RECORD);
  await app.open('/listening');
  await expect(page.getByText('Start a streak')).toBeVisible();
  await saveScreenshots(page, 'listening-no-spins');

  await page.evaluate(() => localStorage.setItem('denyPermission.notifications', ''));
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'listening-reminder-denied');
});

test('listening after a missed day, then offline', async ({ app, page, user }) => {
  const record = await addRecord(user, LONG_RECORD);
  await addDailySpins(user, record.id, { dayCount: 4, lastAgeInDays: 2 });
  await app.openAs(user, '/listening');
  await expect(page.getByRole('heading', { name: '0 days' })).toBeVisible();
  await saveScreenshots(page, 'listening-ended');

  await page.getByRole('button', { name: 'Today · No spins' }).click();
  await saveScreenshots(page, 'listening-day-empty');
  await page.getByRole('button', { name: 'Close' }).click();

  await app.disconnectServer();
  await page.getByRole('button', { name: 'Log spin' }).click();
  await expect(page.getByRole('status').filter({ hasText: 'Offline.' })).toBeVisible();
  await saveScreenshots(page, 'listening-offline');
});

test('progress towards a milestone, then its celebration', async ({ app, page, user }) => {
  const record = await addRecord(user, LONG_RECORD);
  await addDailySpins(user, record.id, { dayCount: 6, lastAgeInDays: 1 });
  await app.openAs(user, '/listening');
  for (const dayCount of [7, 100, 365]) {
    await page.getByRole('button', { name: `${dayCount} days, not reached yet` }).click();
    await expect(page.getByText(`6 of ${dayCount} days`)).toBeVisible();
    await saveScreenshots(page, `listening-progress-${dayCount}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }

  await page.getByRole('button', { name: 'Log spin' }).click();
  await expect(page.getByRole('heading', { name: '7 days in a row' })).toBeVisible();
  await saveScreenshots(page, 'listening-celebration');
});

test('a year of days', async ({ app, mara, page, user }) => {
  test.slow();
  const { results: records } = await getData(
    mara.api.GET('/records', { params: { query: { limit: 100 } } }),
  );
  const releaseIds = records.flatMap(({ release_id: releaseId }) => releaseId ?? []);
  for (const [index, releaseId] of releaseIds.slice(0, 46).entries()) {
    const record = await addRecord(user, { release_id: releaseId });
    await addDailySpins(user, record.id, { dayCount: 8, lastAgeInDays: index * 8 });
  }
  await app.openAs(user, '/listening');
  for (const dayCount of [100, 365]) {
    await page.getByRole('button', { name: `${dayCount} days, reached` }).click();
    await expect(page.getByRole('heading', { name: `${dayCount} days in a row` })).toBeVisible();
    await saveScreenshots(page, `listening-milestone-${dayCount}`);
    await page.getByRole('button', { name: 'Close' }).click();
  }
});

test('listening before the first sync', async ({ app, page, user }) => {
  await page.route('**/sync?*', () => undefined);
  await app.openAs(user, '/listening');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await saveScreenshots(page, 'listening-loading');

  await app.disconnectServer();
  await app.open('/listening');
  await expect(page.getByRole('button', { name: 'Try again' }).last()).toBeVisible();
  await saveScreenshots(page, 'listening-error');
});
