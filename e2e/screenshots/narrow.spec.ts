import type { Page } from '@playwright/test';

import { pressButton } from '../support/account';
import { expect, test } from '../support/fixtures';
import { openSection } from '../support/moderation';
import { saveScreenshots } from '../support/screenshots';
import { signInAsSeededUser } from '../support/users';

test.use({ viewport: { width: 320, height: 640 } });
test.describe.configure({ timeout: 300_000 });

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Saves the screen once it shows `text` and has finished loading. */
async function saveScreen(page: Page, name: string, text: string | RegExp): Promise<void> {
  await expect(getVisibleText(page, text)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await saveScreenshots(page, `narrow-${name}`);
}

test('a collector’s screens at 320 pt', async ({ app, page, mara }) => {
  await app.openAs(mara);
  await saveScreen(page, 'collection', 'records valued');
  await openTab(page, 'Profile');
  await saveScreen(page, 'profile', 'followers');

  await openTab(page, 'Feed');
  await saveScreen(page, 'feed', 'Daily Prompt');
  await page.getByRole('link', { name: /\d+ answers/ }).click();
  await saveScreen(page, 'prompt', 'Two colours and one typeface');
  await page.goBack();

  await openTab(page, 'Discover');
  await saveScreen(page, 'discover', 'Pressings for you');
  await page.getByRole('searchbox', { name: 'Records, collectors and rooms' }).fill('theo_digs');
  await page.getByRole('link', { name: 'theo_digs' }).last().click();
  await saveScreen(page, 'user', 'records in common');
});

test('the market’s screens at 320 pt', async ({ app, page, mara }) => {
  await app.openAs(mara, '/market');
  await saveScreen(page, 'market', 'or trade');
  await page
    .getByRole('link', { name: 'or trade' })
    .filter({ hasNotText: 'Yours' })
    .first()
    .click();
  await saveScreen(page, 'listing', 'Open to trades');
  await pressButton(page, 'Buy');
  await saveScreen(page, 'checkout', 'Ship to');
  await page.goBack();
  await pressButton(page, 'Propose trade');
  await saveScreen(page, 'trade-form', 'You give');
  await pressButton(page, 'Close');
  await page.goBack();

  await page.getByRole('button', { name: /^Messages/ }).click();
  await saveScreen(page, 'messages', 'take it tonight');
  await page.goBack();

  await page.getByRole('button', { name: /^My Market/ }).click();
  await openTab(page, 'Orders');
  await saveScreen(page, 'orders', /^Ship by/);
  await getVisibleText(page, /^Ship by/).click();
  await saveScreen(page, 'order', 'Ready to ship');
  await page.goBack();
  await openTab(page, 'Earnings');
  await saveScreen(page, 'earnings', 'Due since');
  await openTab(page, 'Trades');
  await saveScreen(page, 'trades', /· with /);
  await getVisibleText(page, /· with /).click();
  await saveScreen(page, 'trade', 'You give');
});

test('the Moderator tab at 320 pt', async ({ app, page }) => {
  await app.openAs(await signInAsSeededUser('moderator@example.com'), '/moderator');
  const textBySection = {
    Reports: 'Dismiss',
    Disputes: 'Settle',
    Payouts: 'Record transfer',
    Prompts: /^Today/,
    Rooms: 'New room',
    Suspended: 'promo_wax_24',
    Log: /By /,
  };
  for (const [section, text] of Object.entries(textBySection)) {
    await openSection(page, section);
    await saveScreen(page, `moderator-${section.toLowerCase()}`, text);
  }
});
