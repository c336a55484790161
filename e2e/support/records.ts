import type { Page } from '@playwright/test';

import { pickLibraryPhoto } from './account';
import { getData } from './api';
import { addRecord, type TestUser } from './users';
import type { components } from '../../src/services/api/schema';

type RecordFields = Omit<components['schemas']['RecordCreateRequest'], 'id'>;

/** Pressings of "Blue Hours" by Ada Marlowe in the fake Discogs. */
export const BLUE_HOURS = { original: 90000010, reissue: 90000012, coloredReissue: 90000013 };

/** Adds a copy of a "Blue Hours" pressing, and returns it with its barcodes fetched. */
export async function addBlueHours(user: TestUser, releaseId: number, fields: RecordFields = {}) {
  await fetchBlueHours(user, releaseId);
  return addRecord(user, { release_id: releaseId, ...fields });
}

/** The server knows a release only after a search has returned it. */
export async function fetchBlueHours(user: TestUser, releaseId: number) {
  await user.api.GET('/catalog/search', { params: { query: { q: 'Ada Marlowe Blue Hours' } } });
  return getData(
    user.api.GET('/releases/{release_id}', { params: { path: { release_id: releaseId } } }),
  );
}

export async function listRecords(user: TestUser) {
  return (await getData(user.api.GET('/records'))).results;
}

/** Shows `barcode` to the fake camera, which must be running. */
export async function scanBarcode(page: Page, barcode: string | undefined): Promise<void> {
  await page.getByTestId('fake-camera').waitFor();
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('barcode', { detail })), barcode);
}

/** Adds a photo from the library to the record whose Record Detail is open. */
export async function addPhotoFromLibrary(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Add a photo/ }).click();
  await pickLibraryPhoto(page);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
