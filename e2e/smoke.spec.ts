import { getData } from './support/api';
import { expect, test } from './support/fixtures';

test('the seeded login opens the app and syncs without a page error', async ({
  app,
  mara,
  page,
}) => {
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  const syncResponse = page.waitForResponse(
    (response) => response.url().includes('/sync') && response.request().method() === 'GET',
  );

  await app.openAs(mara);

  expect((await syncResponse).status()).toBe(200);
  expect(pageErrors).toEqual([]);
});

test('the worker imports a linked Discogs account', async ({ discogs, user }) => {
  await discogs.linkAccount(user, 'collector_250');

  await user.api.POST('/imports', { body: { id: crypto.randomUUID() } });

  await expect
    .poll(async () => (await getData(user.api.GET('/collection/value'))).record_count)
    .toBe(250);
});
