import type { Page } from '@playwright/test';

import { buildNotification } from '../../dev/api/profileRows';
import { inbox } from '../../src/i18n/en/inbox';
import { pressButton } from '../support/account';
import { addPost } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { createListing } from '../support/listings';
import { getUserParams } from '../support/profiles';
import { saveScreenshots } from '../support/screenshots';
import { createUser } from '../support/users';

async function captureText(page: Page, name: string, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await saveScreenshots(page, name);
}

test.slow();

test('other collectors', async ({ app, mara, page }) => {
  await app.openAs(mara, '/user/theo_digs');
  await captureText(page, 'user-public', 'records in common');
  await page.getByRole('link', { name: /from \d+ rating/ }).click();
  await page.waitForURL('**/ratings/*');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await saveScreenshots(page, 'user-ratings');
  await page.goBack();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 700);
  await captureText(page, 'user-posts', /^Posts$/);
  await pressButton(page, 'More actions');
  await captureText(page, 'user-menu', 'Tell the moderators');
  await pressButton(page, 'Close');
  await page
    .getByRole('button', { name: /^See all \d/ })
    .first()
    .click();
  await captureText(page, 'user-collection', /^(NM|VG\+)$/);
  await page.getByRole('searchbox').fill('zzzz');
  await captureText(page, 'user-collection-no-match', 'No matches');
  await page.goBack();
  await page.getByRole('button', { name: /^\d+ following$/ }).click();
  await captureText(page, 'user-following', 'ines_45');
  await page.getByRole('link', { name: 'ines_45' }).last().click();
  await captureText(page, 'user-private', 'This collection is private');
  await page.setViewportSize({ width: 320, height: 568 });
  await captureText(page, 'user-private-320', '@ines_45');
  await page.setViewportSize({ width: 390, height: 844 });
  await app.goOffline();
  await captureText(page, 'user-offline', 'Offline.');
});

test('a rated seller with a listing and a post', async ({ app, page, user }) => {
  const seller = await createUser();
  const text = 'Making room on the shelves. More going up this weekend.';
  await createListing(seller);
  await addPost(seller, { text });
  await page.route(`**/users/${seller.account.handle}`, async (route) => {
    const response = await route.fetch();
    const profile = await response.json();
    const ratedUser = { ...profile.user, seller_rating: 4.86, rating_count: 14 };
    await route.fulfill({ response, json: { ...profile, user: ratedUser } });
  });
  await app.openAs(user, `/user/${seller.account.handle}`);
  await captureText(page, 'user-seller', 'from 14 ratings');
  await captureText(page, 'user-seller-posts', text);
  await pressButton(page, 'More actions');
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('radio').first().waitFor();
  await saveScreenshots(page, 'user-report');
});

test('a profile that is loading, failed or unavailable', async ({ app, page, user }) => {
  let resolveResponse = () => {};
  const isReleased = new Promise<void>((resolve) => (resolveResponse = resolve));
  await page.route(
    '**/users/nobody_here',
    async (route) => {
      await isReleased;
      await route.fulfill({ status: 500, json: { code: 'server_error', detail: '', fields: {} } });
    },
    { times: 1 },
  );
  await app.openAs(user, '/user/nobody_here');
  await captureText(page, 'user-loading', 'nobody_here');
  resolveResponse();
  await captureText(page, 'user-error', 'That didn’t load');
  await pressButton(page, 'Try again');
  await captureText(page, 'user-unavailable', 'isn’t available');
});

test('a new account’s inbox and settings', async ({ app, page, user }) => {
  await user.api.PUT('/users/{handle}/block', getUserParams(await createUser()));
  await app.openAs(user, '/profile');
  await pressButton(page, '0 followers');
  await captureText(page, 'user-followers-empty', 'No followers yet');
  await page.goBack();
  await pressButton(page, 'Inbox');
  await captureText(page, 'inbox-empty', 'All quiet');
  await pressButton(page, 'Notification settings');
  await captureText(page, 'settings-notifications', 'Email me too');
  await page.goBack();
  await page.goBack();
  await pressButton(page, 'Settings');
  await captureText(page, 'settings-privacy', 'Public collection');
  await page.getByRole('button', { name: /^Blocked users/ }).click();
  await captureText(page, 'settings-blocked', /^Unblock$/);
  await page.getByRole('button', { name: /^Unblock/ }).click();
  await captureText(page, 'settings-blocked-empty', 'Nobody is blocked');
});

test('the seeded inbox', async ({ app, mara, page }) => {
  // The seeded login's entries must stay unread for other tests.
  await page.route('**/notifications/read', (route) => route.fulfill({ status: 204 }));
  await app.openAs(mara, '/profile');
  await page.getByRole('button', { name: /^\d+ followers$/ }).waitFor();
  await saveScreenshots(page, 'profile-with-followers');
  await captureText(page, 'profile-posts', /^Posts$/);
  await page.getByRole('button', { name: /^Inbox/ }).click();
  await captureText(page, 'inbox', /your post|following you/);
  await app.goOffline();
  await captureText(page, 'inbox-offline', 'Offline.');
});

test('every inbox kind, for a suspended user', async ({ app, page, user }) => {
  const kinds = Object.keys(inbox.kinds) as (keyof typeof inbox.kinds)[];
  const results = kinds.map((kind, index) =>
    buildNotification({
      kind,
      subject: /^(follow|account_)/.test(kind) ? '' : 'Embers',
      created_at: new Date(Date.now() - index ** 2 * 3_600_000).toISOString(),
      read_at: new Date().toISOString(),
      ...(inbox.kinds[kind].includes('{{handle}}') ? {} : { actor: null }),
    }),
  );
  await page.route('**/notifications', (route) =>
    route.fulfill({ json: { results, next_cursor: null } }),
  );
  await page.route('**/account', (route) =>
    route.fulfill({ json: { ...user.account, suspended: true } }),
  );
  await app.openAs(user, '/inbox');
  await captureText(page, 'inbox-suspended', 'Your account is suspended.');
  await captureText(page, 'inbox-market', 'Your order was cancelled');
});
