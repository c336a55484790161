import { expect, type Locator, type Page } from '@playwright/test';

import { getData } from './api';
import { addPost, followUser } from './feed';
import { runManageCommand } from './manage';
import { createUser, type TestUser } from './users';

export async function createModerator(): Promise<TestUser> {
  const user = await createUser();
  runManageCommand('set_role', String(user.account.handle), 'moderator');
  return { ...user, account: await getData(user.api.GET('/account')) };
}

/** Publishes `text` as a new user whom `follower` follows, and has new users report the post. */
export async function createReportedPost(follower: TestUser, text: string, reportCount: number) {
  const author = await createUser();
  const handle = String(author.account.handle);
  await followUser(follower, author);
  const post = await addPost(author, { text });
  for (let index = 0; index < reportCount; index++) {
    const reporter = await createUser();
    await reporter.api.POST('/reports', {
      body: { target_type: 'post', target_id: post.id, category: 'spam' },
    });
  }
  return { author, handle };
}

export function openSection(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Scrolls the virtualized queue until it has rendered the case about `handle`. */
export async function scrollToCase(page: Page, handle: string): Promise<Locator> {
  const card = page.getByRole('group', { name: `Reports about ${handle}` }).first();
  await page
    .getByRole('group', { name: /^Reports about/ })
    .first()
    .waitFor();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await card.isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  return card;
}
