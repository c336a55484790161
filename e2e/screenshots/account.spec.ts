import type { Page } from '@playwright/test';

import {
  checkThreeGenres,
  chooseAvatar,
  connectDiscogs,
  getWrongCode,
  pressButton,
  requestSignInCode,
  submitHandle,
} from '../support/account';
import { expect, test } from '../support/fixtures';
import { readSignInCode } from '../support/mail';
import { saveScreenshots } from '../support/screenshots';
import { createUser, generateEmail, generateHandle } from '../support/users';

const DEVICES = [
  { suffix: '', viewport: { width: 390, height: 844 } },
  { suffix: '-320', viewport: { width: 320, height: 568 } },
];

for (const { suffix, viewport } of DEVICES) {
  test.describe(`at ${viewport.width} pt`, () => {
    test.use({ viewport });

    async function captureScreen(page: Page, name: string, text: string | RegExp) {
      await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
      await saveScreenshots(page, name + suffix);
    }

    test('sign-in', async ({ app, page }) => {
      const email = generateEmail();
      await app.open();
      await captureScreen(page, 'sign-in-welcome', 'Free to join');
      await requestSignInCode(page, email);
      const codeField = page.getByLabel('Six-digit code');
      await codeField.fill('482');
      await captureScreen(page, 'sign-in-code', 'Check your email');
      await codeField.fill(getWrongCode(await readSignInCode(email)));
      await captureScreen(page, 'sign-in-code-wrong', 'That code isn’t right');
      await app.disconnectServer();
      await codeField.fill('482913');
      await captureScreen(page, 'sign-in-code-offline', 'can’t be reached');
      await pressButton(page, 'Use a different email');
      await captureScreen(page, 'sign-in-email', 'What’s your email?');
      await pressButton(page, 'Send code');
      await captureScreen(page, 'sign-in-email-offline', 'can’t be reached');
      await page.getByLabel('Email address').fill('mara@example');
      await captureScreen(page, 'sign-in-email-invalid', 'Enter an email address');
    });

    test('setup with an import', async ({ app, discogs, page }) => {
      const username = await discogs.createAccount('collector_450');
      await discogs.addFault({ username, endpoint: 'collection', page: 3, stall: true });
      await app.openAs(await createUser({ completeSetup: false }));
      await captureScreen(page, 'setup-handle', 'Pick your handle');
      await page.getByLabel('Handle').fill('mara_spins');
      await captureScreen(page, 'setup-handle-taken', 'That handle is taken');
      await chooseAvatar(page);
      await page.getByLabel('Handle').fill(generateHandle());
      await captureScreen(page, 'setup-handle-available', 'is available');
      await pressButton(page, 'Continue');
      await captureScreen(page, 'setup-genres', 'Pick 3 more');
      await checkThreeGenres(page);
      await captureScreen(page, 'setup-genres-picked', 'What do you play?');
      await pressButton(page, 'Continue');
      await captureScreen(page, 'setup-discogs', 'Already on Discogs?');
      await connectDiscogs(page, (popup) => discogs.authorizeOnConsentPage(popup, username));
      await captureScreen(page, 'setup-discogs-linked', '200/450');
      await pressButton(page, 'Continue');
      await captureScreen(page, 'setup-finish-importing', '200/450');
    });

    test('profile and settings', async ({ app, mara, page }) => {
      await app.openAs(mara, '/profile');
      await expect(page.getByLabel('412 records').last()).toBeVisible();
      await captureScreen(page, 'profile', '@mara_spins');
      await page
        .getByRole('heading', { name: 'Recently added' })
        .evaluate((heading) => heading.scrollIntoView());
      await saveScreenshots(page, `profile-recently-added${suffix}`);
      await pressButton(page, 'Settings');
      await captureScreen(page, 'settings', 'Your collection');
      await captureScreen(page, 'settings-account', /^Ringwear \d/);
      await page.getByRole('button', { name: /^Edit profile @/ }).click();
      await captureScreen(page, 'settings-edit-profile', /^Bio$/);
    });

    test('a long profile without records', async ({ app, page, user }) => {
      const handle = `${generateHandle()}_wwww`;
      const bio = 'Spiritual jazz, dub plates and anything with a hand-stamped label. '.repeat(4);
      await user.api.PATCH('/account', { body: { handle, bio } });
      await app.openAs(user, '/profile');
      await captureScreen(page, 'profile-long', `@${handle}`);
      await captureScreen(page, 'profile-empty', 'Add your first record');
    });
  });
}

test('an expired session', async ({ app, page, user }) => {
  await user.api.POST('/auth/sign-out', { body: { refresh: user.tokens.refresh } });
  await app.openAs({ ...user, tokens: { ...user.tokens, access: 'expired' } });
  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
  await saveScreenshots(page, 'sign-in-expired');
});

test('setup on a server without Discogs', async ({ app, page }) => {
  await page.route('**/account', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), catalog_available: false },
    });
  });
  await app.openAs(await createUser({ completeSetup: false }));
  await submitHandle(page, generateHandle());
  await checkThreeGenres(page);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 3 of 4')).toBeVisible();
  await saveScreenshots(page, 'setup-discogs-unavailable');
  await pressButton(page, 'Continue');
  await expect(page.getByText('You’re all set')).toBeVisible();
  await saveScreenshots(page, 'setup-finish');
});

test('profile before the first sync', async ({ app, page, user }) => {
  await page.route('**/sync?*', () => undefined);
  await app.openAs(user, '/profile');
  await expect(page.getByText('Recently added')).toBeVisible();
  await saveScreenshots(page, 'profile-loading');
});

test('profile and settings offline', async ({ app, page, user }) => {
  await app.disconnectServer();
  await app.openAs(user, '/profile');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await saveScreenshots(page, 'profile-offline');
  await pressButton(page, 'Settings');
  await expect(page.getByText('Linked account')).toBeVisible();
  await saveScreenshots(page, 'settings-offline');
});
