import type { Locator } from '@playwright/test';

import { getData } from './support/api';
import { addPost, attachPhoto, followUser } from './support/feed';
import { expect, test } from './support/fixtures';
import { addRecord, createUser } from './support/users';

async function getTop(locator: Locator): Promise<number> {
  return (await locator.boundingBox())?.y ?? NaN;
}

test('acceptance check 9: feed order', async ({ app, page, user }) => {
  const [userA, userB] = await Promise.all([createUser(), createUser()]);
  await followUser(user, userA);
  await followUser(user, userB);
  await addPost(userA, { text: 'Posted by A' });
  await addPost(userB, { text: 'Posted by B' });

  await app.openAs(user, '/feed');

  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(async () => {
    const promptTop = await getTop(page.getByText('Daily Prompt'));
    const postBTop = await getTop(page.getByText('Posted by B'));
    expect(promptTop).toBeLessThan(postBTop);
    expect(postBTop).toBeLessThan(await getTop(page.getByText('Posted by A')));
  }).toPass();
});

test('a draft survives a failure and a restart, then gets a like and a comment', async ({
  app,
  page,
  user,
}) => {
  await addRecord(user, { artist: 'Eli Brandt Trio', title: 'Embers' });
  await app.openAs(user, '/compose');
  await page.getByLabel('Your post').fill('Found it at last.');
  await attachPhoto(page);
  await page.getByRole('button', { name: 'Link a record' }).click();
  await page.getByRole('button', { name: /Embers/ }).click();
  await app.disconnectServer();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await app.close();
  await app.reconnectServer();

  await app.open('/feed');
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('button', { name: 'Like, 0 likes' }).click();
  await page.getByRole('button', { name: '0 comments' }).click();
  await page.getByLabel('Add a comment').fill('And it plays clean.');
  await page.getByRole('button', { name: 'Send comment' }).click();

  await expect
    .poll(async () => (await getData(user.api.GET('/posts'))).results)
    .toMatchObject([
      {
        text: 'Found it at last.',
        photo: { id: expect.any(String) },
        record: { title: 'Embers' },
        like_count: 1,
        comment_count: 1,
      },
    ]);
});

test('"Now playing" makes the disc card and logs one spin', async ({ app, page, user }) => {
  const record = await addRecord(user, { artist: 'Eli Brandt Trio', title: 'Embers' });
  await app.openAs(user, `/record/${record.id}`);

  await page.getByRole('button', { name: 'Now playing' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('button', { name: 'View', exact: true }).click();

  await expect(page.getByRole('article')).toContainText(/Now playing.*Embers/);
  await expect.poll(async () => (await getData(user.api.GET('/spins'))).results).toHaveLength(1);
});

test('the empty feed leads to Discover', async ({ app, page, user }) => {
  await app.openAs(user, '/feed');

  await page.getByRole('button', { name: 'Find collectors' }).click();

  await expect(page.getByRole('heading', { name: 'Collectors like you' })).toBeVisible();
});

test('the record of a post opens its pressing', async ({ app, mara, page }) => {
  await app.openAs(mara, '/feed');

  await page.getByRole('link', { name: /^Embers/ }).click();

  await expect(page.getByRole('heading', { name: 'Tracklist' })).toBeVisible();
});

test('blocking the author of a post takes the post out of the feed', async ({
  app,
  page,
  user,
}) => {
  const author = await createUser();
  await followUser(user, author);
  await addPost(author, { text: 'Buy my mixtape.' });
  await app.openAs(user, '/feed');

  await page.getByRole('link', { name: author.account.handle ?? '' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /^Block/ }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();

  await expect(page.getByText('Quiet in here')).toBeVisible();
});
