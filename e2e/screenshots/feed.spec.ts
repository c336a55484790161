import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getData } from '../support/api';
import { addPost, attachPhoto } from '../support/feed';
import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';
import { addRecord, createUser } from '../support/users';

const LONG_TEXT =
  'Drove three hours for this one, and the seller made tea and played both sides first. ';
const isFeedUrl = (url: URL) => url.pathname === '/posts' || url.pathname === '/prompts/daily';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
}

test('feed of the seeded community', async ({ app, page, mara }) => {
  test.slow();
  await app.openAs(mara, '/feed');
  await page.getByText('Side B on a rainy Sunday').waitFor();
  await saveScreenshots(page, 'feed');

  await page.getByText('Side B on a rainy Sunday').click();
  await page.getByText('You can hear the room').waitFor();
  await saveScreenshots(page, 'feed-post');
  await pressButton(page, 'Options for the post by theo_digs');
  await saveScreenshots(page, 'feed-post-menu');
  await pressButton(page, 'Report post');
  await saveScreenshots(page, 'feed-post-report');
  await pressButton(page, 'Close');
  await page.goBack();

  await page.getByRole('link', { name: /\d+ answers/ }).click();
  await page.getByText('Two colours and one typeface').waitFor();
  await saveScreenshots(page, 'feed-prompt');
  await pressButton(page, 'Answer');
  await pressButton(page, 'Link a record');
  await page.getByRole('searchbox', { name: 'Search your records' }).waitFor();
  await saveScreenshots(page, 'feed-link-record');
  await page.getByRole('searchbox', { name: 'Search your records' }).fill('floresta verdes');
  await pressButton(page, /^Floresta/);
  await page.getByLabel('Your post').fill('All that green. I didn’t even turn it over.');
  await saveScreenshots(page, 'feed-compose-answer');
  await pressButton(page, 'Close');
  await page.goBack();

  await page.getByText('Church sale haul').evaluate((text) => text.scrollIntoView());
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, -80);
  await saveScreenshots(page, 'feed-photo');
  await page.getByText('Daily Prompt').scrollIntoViewIfNeeded();
  await app.goOffline();
  await expect(page.getByRole('button', { name: 'New post' })).toBeDisabled();
  await page.mouse.wheel(0, -2000);
  await saveScreenshots(page, 'feed-offline');
});

test('feed of a new collector', async ({ app, page, user }) => {
  test.slow();
  await addRecord(user, { artist: 'June Okafor', title: 'Slow Burn', variant: 'Red', year: 1974 });
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(isFeedUrl, async (route) => {
    await failure;
    const json = { code: 'server_error', detail: '', fields: {} };
    await route.fulfill({ status: 500, json, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await app.openAs(user, '/feed');
  await page.getByRole('button', { name: 'New post' }).waitFor();
  await saveScreenshots(page, 'feed-loading');
  failRequests();
  await page.getByText('That didn’t load').waitFor();
  await saveScreenshots(page, 'feed-error');

  await pressButton(page, 'New post');
  await saveScreenshots(page, 'feed-compose-empty');
  await page.getByLabel('Your post').fill('Straight from the post office to the platter.');
  await attachPhoto(page);
  await pressButton(page, 'Link a record');
  await pressButton(page, /Slow Burn/);
  await page.getByRole('switch', { name: 'Playing it now' }).click();
  await pressButton(page, 'Post');
  await page.getByRole('alert').waitFor();
  await saveScreenshots(page, 'feed-compose-failed');
  await page.getByLabel('Your post').fill(LONG_TEXT.repeat(12));
  await saveScreenshots(page, 'feed-compose-too-long');
  await pressButton(page, 'Close');

  await page.unroute(isFeedUrl);
  await pressButton(page, 'Try again');
  await page.getByText('Quiet in here').waitFor();
  await pressButton(page, 'Try again');
  await page.getByText('Daily Prompt').waitFor();
  await saveScreenshots(page, 'feed-empty');
});

test('long, hidden and missing posts', async ({ app, page, user }) => {
  test.slow();
  const record = await addRecord(user, {
    artist: 'The Metropolitan Chamber Orchestra and Festival Chorus',
    title: 'Music for the Longest Night of the Year, Volumes One and Two',
    variant: 'Green Translucent with Black Splatter',
  });
  const post = await addPost(user, {
    text: LONG_TEXT.repeat(11),
    record_id: record.id,
    is_now_playing: true,
  });
  for (const reporter of await Promise.all([createUser(), createUser(), createUser()])) {
    const body = { target_type: 'post', target_id: post.id, category: 'spam', reason: '' } as const;
    await reporter.api.POST('/reports', { body });
  }
  await page.setViewportSize({ width: 320, height: 844 });
  await app.openAs(user, '/feed');
  await page.getByText('Under review.').waitFor();
  await saveScreenshots(page, 'feed-hidden-narrow');

  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByText(LONG_TEXT).click();
  await page.getByText('No comments yet').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'feed-post-no-comments');

  await app.open(`/compose?nowPlayingRecordId=${record.id}`);
  await page.getByText('Posting logs one spin.').waitFor();
  await saveScreenshots(page, 'feed-compose-now-playing');

  const date = new Date(Date.now() + 24 * 60 * 60 * 1000).toISOString().slice(0, 10);
  const prompt = await getData(user.api.GET('/prompts/daily', { params: { query: { date } } }));
  await app.open(`/prompt/${prompt.id}`);
  await page.getByText('Be the first').waitFor();
  await saveScreenshots(page, 'feed-prompt-empty');

  await app.open(`/post/${randomUUID()}`);
  await page.getByText('This post is gone').waitFor();
  await saveScreenshots(page, 'feed-post-missing');
});
