import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getData } from './api';
import { getUserParams } from './profiles';
import type { TestUser } from './users';
import type { components } from '../../src/services/api/schema';

export function addPost(
  author: TestUser,
  fields: Omit<components['schemas']['PostCreateRequest'], 'id'>,
) {
  return getData(author.api.POST('/posts', { body: { id: randomUUID(), ...fields } }));
}

export async function followUser(follower: TestUser, followee: TestUser): Promise<void> {
  await follower.api.PUT('/users/{handle}/follow', getUserParams(followee));
}

/** Picks a photo of the app's icon in the open composer. */
export async function attachPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await page.getByRole('img', { name: 'Attached photo' }).waitFor();
}
