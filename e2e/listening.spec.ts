import { readFile } from 'node:fs/promises';

import { getData } from './support/api';
import { expect, test } from './support/fixtures';
import { addDailySpins } from './support/spins';
import { addRecord, type TestUser } from './support/users';

const BLUE_HOURS = { artist: 'Ada Marlowe', title: 'Blue Hours' };

async function getStreakDays(user: TestUser) {
  return (await getData(user.api.GET('/account'))).streak_days;
}

async function countSpins(user: TestUser) {
  return (await getData(user.api.GET('/spins'))).results.length;
}

test('acceptance check 4: streak continues', async ({ app, page, user }) => {
  const record = await addRecord(user, BLUE_HOURS);
  await addDailySpins(user, record.id, { dayCount: 4, lastAgeInDays: 1 });
  await app.openAs(user, `/record/${record.id}`);

  await page.getByRole('button', { name: 'Log spin' }).click();
  await expect(page.getByText('Spin logged · 5-day streak')).toBeVisible();
  await expect.poll(() => getStreakDays(user)).toBe(5);

  await page.getByRole('button', { name: 'Log spin' }).click();
  await expect.poll(() => countSpins(user)).toBe(6);
  expect(await getStreakDays(user)).toBe(5);
  await app.open('/listening');
  await expect(page.getByRole('heading', { name: '5 days' })).toBeVisible();
});

test('acceptance check 5: streak resets', async ({ app, page, user }) => {
  const record = await addRecord(user, BLUE_HOURS);
  await addDailySpins(user, record.id, { dayCount: 4, lastAgeInDays: 3 });
  await app.openAs(user, `/record/${record.id}`);

  await page.getByRole('button', { name: 'Log spin' }).click();

  await expect.poll(() => getStreakDays(user)).toBe(1);
  await app.open('/listening');
  await expect(page.getByRole('heading', { name: '1 day' })).toBeVisible();
});

test('a spin logged offline survives a restart and syncs', async ({ app, page, user }) => {
  const record = await addRecord(user, BLUE_HOURS);
  await addDailySpins(user, record.id, { dayCount: 2, lastAgeInDays: 1 });
  await app.openAs(user, '/listening');
  await expect(page.getByRole('heading', { name: '2 days' })).toBeVisible();
  await app.disconnectServer();

  await page.getByRole('button', { name: 'Log spin' }).click();
  await expect(page.getByRole('heading', { name: '3 days' })).toBeVisible();
  await app.open('/listening');
  await expect(page.getByRole('heading', { name: '3 days' })).toBeVisible();
  expect(await getStreakDays(user)).toBe(2);

  await app.reconnectServer();
  await app.open('/listening');
  await expect.poll(() => getStreakDays(user)).toBe(3);
});

test('the seventh day gives a share card of 1080 by 1920', async ({ app, page, user }) => {
  const record = await addRecord(user, BLUE_HOURS);
  await addDailySpins(user, record.id, { dayCount: 6, lastAgeInDays: 1 });
  await app.openAs(user, '/listening');
  await page.getByRole('button', { name: 'Log spin' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();

  const png = await readFile(await (await download).path());
  // The PNG header holds the width and the height at these offsets.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1920]);
});

test.describe('14 hours east of UTC', () => {
  const timeZone = 'Pacific/Kiritimati';
  test.use({ timezoneId: timeZone });

  test("a spin has the phone's date", async ({ app, page, user }) => {
    await addRecord(user, BLUE_HOURS);
    await app.openAs(user, '/listening');

    await page.getByRole('button', { name: 'Log spin' }).click();

    await expect.poll(() => countSpins(user)).toBe(1);
    const [spin] = (await getData(user.api.GET('/spins'))).results;
    const expectedDate = new Date(spin!.played_at).toLocaleDateString('en-CA', { timeZone });
    expect(spin!.local_date).toBe(expectedDate);
  });
});
