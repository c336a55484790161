import { randomUUID } from 'node:crypto';

import type { Download, Page } from '@playwright/test';

import { getData } from './api';
import { addRecord, type TestUser } from './users';

export const CARD_STYLE_NAMES = ['Spotlight', 'Mosaic', 'Sleeve'] as const;

/** Adds the first catalog result for query, and returns the record. */
export async function addCatalogRecord(user: TestUser, query: string) {
  const { results } = await getData(
    user.api.GET('/catalog/search', { params: { query: { q: query } } }),
  );
  if (!results[0]) throw new Error(`The catalog has no result for "${query}".`);
  return addRecord(user, { release_id: results[0].release_id });
}

/** Logs count spins of a record at time, on the day that UTC has then. */
export async function addSpins(user: TestUser, recordId: string, count: number, time: Date) {
  const playedAt = time.toISOString();
  const spin = { record_id: recordId, played_at: playedAt, local_date: playedAt.slice(0, 10) };
  for (let index = 0; index < count; index += 1) {
    await user.api.POST('/spins', { body: { id: randomUUID(), ...spin } });
  }
}

/** Presses Share, and returns the image that the browser's share sheet downloads. */
export async function shareCard(page: Page): Promise<Download> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).click();
  return download;
}
