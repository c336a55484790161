import { pressButton } from './support/account';
import { getData } from './support/api';
import { addPost, followUser } from './support/feed';
import { expect, test } from './support/fixtures';
import { getUserParams } from './support/profiles';
import { addRecord, createUser } from './support/users';

test('following a collector adds the user to their followers', async ({ app, page, user }) => {
  const { handle } = (await createUser()).account;
  await app.openAs(user, `/user/${handle}`);

  await pressButton(page, `Follow ${handle}`);
  await pressButton(page, '1 follower');

  await expect(page.getByRole('link', { name: user.account.handle! })).toBeVisible();
});

test('a collection is private by default', async ({ app, page, user }) => {
  const owner = await createUser();
  await addRecord(owner, { artist: 'Eli Brandt Trio', title: 'Embers' });

  await app.openAs(user, `/user/${owner.account.handle}`);

  await expect(page.getByText('This collection is private')).toBeVisible();
  await expect(page.getByText('Embers')).toHaveCount(0);
});

test('a collection made public in Settings can be searched', async ({ app, page, user }) => {
  const owner = await createUser();
  await addRecord(owner, { artist: 'Eli Brandt Trio', title: 'Embers' });
  await addRecord(owner, { artist: 'Haru Mori', title: 'Garden Music' });
  await app.openAs(owner, '/settings');
  await page.getByRole('switch', { name: 'Public collection' }).click();
  await expect
    .poll(async () => (await getData(owner.api.GET('/account'))).collection_public)
    .toBe(true);

  await app.openAs(user, `/user/${owner.account.handle}`);
  await pressButton(page, 'See all 2');
  await page.getByRole('searchbox').fill('mori');

  await expect(page.getByLabel('Embers by').filter({ visible: true })).toHaveCount(0);
  await expect(page.getByLabel('Garden Music by').filter({ visible: true })).toBeVisible();
});

test('a blocked collector cannot open the blocker’s profile', async ({ app, page, user }) => {
  const other = await createUser();
  await app.openAs(user, `/user/${other.account.handle}`);
  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: /^Block/ }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await page.getByText(`${other.account.handle} is blocked`).waitFor();

  await app.openAs(other, `/user/${user.account.handle}`);

  await expect(page.getByText('This profile isn’t available')).toBeVisible();
});

test('unblocking empties the list of blocked users', async ({ app, page, user }) => {
  const other = await createUser();
  await user.api.PUT('/users/{handle}/block', getUserParams(other));
  await app.openAs(user, '/settings/blocked');

  await pressButton(page, `Unblock ${other.account.handle}`);

  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});

test('opening the inbox clears the badge', async ({ app, page, user }) => {
  await followUser(await createUser(), user);
  await app.openAs(user, '/profile');

  await pressButton(page, 'Inbox, 1 unread');
  await page.getByText('started following you').waitFor();
  await page.goBack();

  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a like in the inbox opens the post', async ({ app, page, user }) => {
  const { id } = await addPost(user, { text: 'Side B on a rainy Sunday.' });
  const other = await createUser();
  await other.api.PUT('/posts/{post_id}/like', { params: { path: { post_id: id } } });
  await app.openAs(user, '/inbox');

  await page.getByRole('button', { name: /liked your post/ }).click();

  await expect(page).toHaveURL(new RegExp(`/post/${id}`));
});

test('a muted kind does not reach the inbox', async ({ app, page, user }) => {
  await app.openAs(user, '/settings/notifications');
  await page.getByRole('switch', { name: 'New followers' }).click();
  await expect
    .poll(async () => (await getData(user.api.GET('/notifications/settings'))).follows)
    .toBe(false);
  await followUser(await createUser(), user);

  await app.open('/inbox');

  await expect(page.getByText('All quiet')).toBeVisible();
});

test('an empty inbox leads to Discover', async ({ app, page, user }) => {
  await app.openAs(user, '/profile');
  await pressButton(page, 'Inbox');

  await pressButton(page, 'Find collectors');

  await expect(page.getByRole('heading', { name: 'Discover', exact: true })).toBeVisible();
});
