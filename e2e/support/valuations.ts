import type { Page } from '@playwright/test';

import { getData } from './api';
import { addRecord, type TestUser } from './users';

type RecordFields = Parameters<typeof addRecord>[1];

/** Adds the first pressing that a catalog search for query finds. */
export async function addCatalogRecord(user: TestUser, query: string, fields: RecordFields = {}) {
  const { results } = await getData(
    user.api.GET('/catalog/search', { params: { query: { q: query } } }),
  );
  return addRecord(user, { release_id: results[0]?.release_id, ...fields });
}

/** Returns the prices of a release from Mint to Poor, without waiting for the worker. */
export async function fetchPrices(user: TestUser, releaseId: number | null): Promise<number[]> {
  const params = { path: { release_id: Number(releaseId) } };
  const { prices } = await getData(user.api.POST('/valuations/{release_id}/refresh', { params }));
  return prices.map(Number);
}

/** Makes every release look unpriced to the app, until the returned function is called. */
export async function withholdValuations(page: Page): Promise<() => Promise<void>> {
  const isValuationList = (url: URL) => url.pathname === '/valuations';
  const json = { results: [], next_cursor: null, next_updated_since: new Date(0) };
  await page.route(isValuationList, (route) => route.fulfill({ json }));
  return () => page.unroute(isValuationList);
}

export function formatDollars(amount: number): string {
  return `$${Math.round(amount).toLocaleString('en-US')}`;
}
