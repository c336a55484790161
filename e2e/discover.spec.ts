import { getData } from './support/api';
import { expect, test } from './support/fixtures';
import { listRecords } from './support/records';

test('a suggested pressing is added from its page and leaves the suggestions', async ({
  app,
  page,
  user,
}) => {
  async function listSuggestedIds() {
    const { pressings } = await getData(user.api.GET('/discover'));
    return pressings.map(({ release }) => release.release_id);
  }
  await app.openAs(user, '/discover');

  await page
    .getByRole('link', { name: /\. You like/ })
    .first()
    .click();
  await expect(page.getByRole('img', { name: /^Value at each grade/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Tracklist' })).toBeVisible();
  const releaseId = Number(new URL(page.url()).pathname.split('/').pop());
  await page.getByRole('button', { name: 'Add to collection' }).click();
  await page.waitForURL(/record\/new/);
  await page.getByRole('button', { name: 'Add to collection' }).last().click();

  await expect(page.getByRole('heading', { name: 'You own this' })).toBeVisible();
  await expect.poll(() => listRecords(user)).toMatchObject([{ release_id: releaseId }]);
  expect(await listSuggestedIds()).not.toContain(releaseId);
});

test('a search with a typo finds a record, a collector and a room', async ({ app, page, user }) => {
  await app.openAs(user, '/discover');
  const field = page.getByRole('searchbox', { name: 'Records, collectors and rooms' });

  await field.fill('ada marlwoe blue hours');
  await expect(page.getByRole('button', { name: /Blue Hours/ }).first()).toBeVisible();

  await field.fill('teo_digs');
  await expect(page.getByRole('link', { name: /theo_digs/ })).toBeVisible();

  await field.fill('spirtual jäzz');
  await expect(page.getByRole('link', { name: /Spiritual Jazz/ })).toBeVisible();
});
