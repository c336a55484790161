import { getData } from './support/api';
import { confirmDialog } from './support/deals';
import { addPost } from './support/feed';
import { expect, test } from './support/fixtures';
import {
  createModerator,
  createReportedPost,
  openSection,
  scrollToCase,
} from './support/moderation';
import { generateHandle, type TestUser } from './support/users';

const POST_TEXT = 'Cheap first pressings, message me';

async function getFeedTexts(user: TestUser): Promise<string[]> {
  const { results } = await getData(user.api.GET('/posts'));
  return results.map(({ text }) => text);
}

test('12. Reports hide a post', async ({ app, page, user }) => {
  const { author, handle } = await createReportedPost(user, POST_TEXT, 2);
  await app.openAs(user, '/feed');
  await expect(page.getByText(POST_TEXT)).toBeVisible();

  await page.getByRole('button', { name: new RegExp(`options.*${handle}`, 'i') }).click();
  await page.getByRole('button', { name: 'Report post' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('A moderator will take a look.')).toBeVisible();
  await expect(page.getByText(POST_TEXT)).toBeHidden();
  const inbox = await getData(author.api.GET('/notifications'));
  expect(inbox.results.map(({ kind }) => kind)).toContain('post_hidden');
});

test('dismissing its reports returns a hidden post to the feed', async ({ app, page, user }) => {
  const { handle } = await createReportedPost(user, POST_TEXT, 3);
  await app.openAs(await createModerator(), '/moderator');
  const card = await scrollToCase(page, handle);
  await expect(card.getByText(POST_TEXT)).toBeVisible();

  await card.getByRole('button', { name: 'Dismiss' }).click();
  await confirmDialog(page, 'Dismiss');

  await expect(card).toBeHidden();
  expect(await getFeedTexts(user)).toEqual([POST_TEXT]);
  await openSection(page, 'Log');
  await expect(page.getByText(`Dismissed reports about ${handle}`)).toBeVisible();
});

test('a suspension stops posting until it is lifted', async ({ app, page, user }) => {
  const { author, handle } = await createReportedPost(user, POST_TEXT, 1);
  await app.openAs(await createModerator(), '/moderator');
  const card = await scrollToCase(page, handle);

  await card.getByRole('button', { name: 'Suspend' }).click();
  await confirmDialog(page, 'Suspend');
  await expect(card).toBeHidden();
  await expect(addPost(author, { text: 'Back' })).rejects.toThrow('account_suspended');

  await openSection(page, 'Suspended');
  await page.getByRole('button', { name: `Lift the suspension of ${handle}` }).click();
  await confirmDialog(page, 'Lift');
  await expect(page.getByText(`${handle} is back`)).toBeVisible();
  await addPost(author, { text: 'Back' });
  expect(await getFeedTexts(user)).toEqual(['Back']);
});

test('a moderator sets and clears the prompt of a day', async ({ app, page }) => {
  const question = `What would ${generateHandle()} play?`;
  const questionRow = page.getByRole('button', { name: question });
  await app.openAs(await createModerator(), '/moderator');
  await openSection(page, 'Prompts');

  await page
    .getByRole('button', { name: /· Rotation$/ })
    .nth(3)
    .click();
  await page.getByLabel('Your question').fill(question);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(questionRow).toContainText('Set by a moderator');

  await questionRow.click();
  await page.getByRole('button', { name: 'Use the rotation' }).click();
  await confirmDialog(page, 'Use the rotation');
  await expect(page.getByText('That day uses the rotation again')).toBeVisible();
  await expect(questionRow).toBeHidden();
});

test('a moderator creates a room that collectors can find', async ({ app, page, user }) => {
  const name = `Room of ${generateHandle()}`;
  await app.openAs(await createModerator(), '/moderator');
  await openSection(page, 'Rooms');

  await page.getByRole('button', { name: 'New room' }).click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Topic').fill('Production music');
  await page.getByRole('button', { name: 'Create room' }).click();

  await expect(page.getByText(`${name} is open`)).toBeVisible();
  const rooms = await getData(user.api.GET('/rooms', { params: { query: { limit: 200 } } }));
  expect(rooms.results.map((room) => room.name)).toContain(name);
});
