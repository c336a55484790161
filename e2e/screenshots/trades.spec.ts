import type { Page } from '@playwright/test';

import { pressButton } from '../support/account';
import { getData } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createModerator, openSection } from '../support/moderation';
import { saveScreenshots } from '../support/screenshots';
import { createProposal } from '../support/trades';
import { createUser } from '../support/users';

async function scrollToEnd(page: Page) {
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 3000);
}

test('every state of a trade', async ({ app, page, mara }) => {
  test.slow();
  const { results: trades } = await getData(mara.api.GET('/trades'));
  await app.openAs(mara, '/my-market?section=trades');
  await expect(page.getByText(/^Pay the top-up/)).toBeVisible();
  await saveScreenshots(page, 'trade-list');

  for (const [index, { state, required_action: action, terms }] of trades.entries()) {
    const name = `trade-${index + 1}-${state}${action ? `-${action}` : ''}`;
    const row = page
      .getByRole('button', { name: terms.offered_items[0]?.title })
      .filter({ hasText: terms.requested_items[0]?.title });
    if ((await row.count()) === 0) await scrollToEnd(page);
    await row.first().click();
    await expect(page.getByRole('listitem').first()).toBeAttached();
    await saveScreenshots(page, name);
    if (state === 'countered' || action === 'ship') {
      await scrollToEnd(page);
      await saveScreenshots(page, `${name}-end`);
    }
    await page.goBack();
  }
});

test('the forms of a trade', async ({ app, page, mara }) => {
  test.slow();
  const { results: trades } = await getData(mara.api.GET('/trades'));
  const findTrade = (state: string) => trades.find((trade) => trade.state === state);

  await app.openAs(mara, `/trade/${findTrade('countered')?.id}/counter`);
  await expect(page.getByLabel('Amount')).toBeAttached();
  await saveScreenshots(page, 'trade-counter');
  await scrollToEnd(page);
  await saveScreenshots(page, 'trade-counter-end');

  await app.open(`/trade/new?listingId=${findTrade('declined')?.listing_id}`);
  await pressButton(page, 'Send proposal');
  await expect(page.getByText('Choose at least one record.')).toBeVisible();
  await saveScreenshots(page, 'trade-proposal-invalid');
  await pressButton(page, 'Add from your collection');
  await page.getByRole('checkbox').nth(1).click();
  await saveScreenshots(page, 'trade-picker');
  await page.getByRole('searchbox').fill('no such record');
  await expect(page.getByText('No records match')).toBeVisible();
  await saveScreenshots(page, 'trade-picker-empty');
  await pressButton(page, 'Close');
  await expect(page.getByText('Choose at least one record.')).toBeHidden();
  await saveScreenshots(page, 'trade-proposal');
  await page.setViewportSize({ width: 320, height: 844 });
  await saveScreenshots(page, 'trade-proposal-narrow');
});

test('a trade that is out of date, offline or missing', async ({ app, page, user }) => {
  test.slow();
  await app.openAs(user, '/my-market?section=trades');
  await expect(page.getByText('No trades yet')).toBeVisible();
  await saveScreenshots(page, 'trade-list-empty');

  const proposer = await createUser();
  const { tradeId, offeredRecordId } = await createProposal(proposer, user);
  await proposer.api.DELETE('/records/{record_id}', {
    params: { path: { record_id: offeredRecordId } },
  });
  await app.open(`/trade/${tradeId}/address`);
  await expect(page.getByLabel('Full name')).toBeVisible();
  await saveScreenshots(page, 'trade-address');

  await app.open(`/trade/${offeredRecordId}`);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await saveScreenshots(page, 'trade-missing');

  await app.open(`/trade/${tradeId}`);
  await expect(page.getByText('This offer is out of date.')).toBeVisible();
  await app.goOffline();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await saveScreenshots(page, 'trade-outdated-offline');
});

test('a disputed trade in the Moderator tab', async ({ app, page }) => {
  await app.openAs(await createModerator(), '/moderator');
  await openSection(page, 'Disputes');
  await page.getByText('Not shipped').first().scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'trade-dispute-case');
});
