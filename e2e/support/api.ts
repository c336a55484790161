import createClient, { type Client } from 'openapi-fetch';

import { addresses, isReusingDevServer } from './environment';
import type { paths } from '../../src/services/api/schema';

export type ApiClient = Client<paths>;

const RATE_LIMIT_HINT = 'Start the servers with `npm run dev -- --test-settings`.';

/** Returns a client for arranging and checking data. It throws on any error response. */
export function createApiClient(accessToken?: string): ApiClient {
  const client = createClient<paths>({
    baseUrl: addresses.apiUrl,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        const hint = response.status === 429 && isReusingDevServer ? RATE_LIMIT_HINT : '';
        const body = await response.text();
        throw new Error(`${request.method} ${request.url}: ${response.status} ${body} ${hint}`);
      }
    },
  });
  return client;
}

/** Returns the body of a successful call: `await getData(api.GET('/account'))`. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new Error('The response has no body.');
  }
  return data;
}
