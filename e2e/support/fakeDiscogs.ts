import type { Page } from '@playwright/test';

import { getData } from './api';
import { addresses } from './environment';
import type { TestUser } from './users';

type BuiltInAccount = 'collector_0' | 'collector_250' | 'collector_450' | 'collector_10000';

/** Omitted fields match any request. */
interface RequestFilter {
  endpoint?:
    | 'request_token'
    | 'access_token'
    | 'identity'
    | 'fields'
    | 'collection'
    | 'search'
    | 'release'
    | 'price';
  username?: string;
  release_id?: number;
  page?: number;
  query?: string;
}

/** See server/dev/fake_discogs/faults.py. */
interface Fault extends RequestFilter {
  status?: number;
  message?: string;
  retry_after_seconds?: number;
  delay_seconds?: number;
  stall?: boolean;
  count?: number;
}

async function sendControlRequest(path: string, body = {}, method = 'POST'): Promise<Response> {
  const response = await fetch(`${addresses.fakeServicesUrl}/control${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} /control${path}: ${response.status} ${await response.text()}`);
  }
  return response;
}

/** Controls the fake Discogs. Tests run in parallel, so scope each fault to the test's own data. */
export class FakeDiscogsControl {
  private readonly faultIds = new Set<string>();

  /** Adds a private copy of a built-in account and returns its username. */
  async createAccount(source: BuiltInAccount): Promise<string> {
    const response = await sendControlRequest('/accounts', { source_username: source });
    return ((await response.json()) as { username: string }).username;
  }

  /** Links user to a private copy of source through the API, and returns the copy's username. */
  async linkAccount(user: TestUser, source: BuiltInAccount): Promise<string> {
    const username = await this.createAccount(source);
    const { authorize_url } = await getData(
      user.api.POST('/catalog/link/start', { body: { return_url: `${addresses.appUrl}/status` } }),
    );
    const redirected = await fetch(authorize_url, {
      method: 'POST',
      body: new URLSearchParams({ decision: 'authorize', username }),
    });
    const outcome = new URL(redirected.url).searchParams;
    await user.api.POST('/catalog/link', {
      body: {
        attempt_id: outcome.get('attempt_id') ?? '',
        verifier: outcome.get('verifier') ?? '',
      },
    });
    return username;
  }

  async authorizeOnConsentPage(consentPage: Page, username: string): Promise<void> {
    await consentPage.locator(`input[value="${username}"]`).check();
    await consentPage.getByRole('button', { name: 'Authorize' }).click();
  }

  /** Returns the fault's id. The fault is removed when the test ends. */
  async addFault(fault: Fault): Promise<string> {
    const response = await sendControlRequest('/faults', fault);
    const { id } = (await response.json()) as { id: string };
    this.faultIds.add(id);
    return id;
  }

  async removeFault(faultId: string): Promise<void> {
    await sendControlRequest(`/faults/${faultId}`, {}, 'DELETE');
    this.faultIds.delete(faultId);
  }

  /** Removes the faults that this test added. */
  async removeFaults(): Promise<void> {
    await Promise.all([...this.faultIds].map((faultId) => this.removeFault(faultId)));
  }

  async revokeTokens(username: string): Promise<void> {
    await sendControlRequest(`/accounts/${username}/revoke`);
  }

  async removeItem(username: string, item: { index: number; after_page?: number }): Promise<void> {
    await sendControlRequest(`/accounts/${username}/remove-item`, item);
  }

  async setPrice(releaseId: number, nearMintPrice: number | null, currency = 'USD'): Promise<void> {
    const price = { release_id: releaseId, near_mint_price: nearMintPrice, currency };
    await sendControlRequest('/prices', price);
  }

  async countRequests(filter: RequestFilter): Promise<number> {
    const response = await sendControlRequest('/requests/search', filter);
    return ((await response.json()) as { requests: unknown[] }).requests.length;
  }
}
