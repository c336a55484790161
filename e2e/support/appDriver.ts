import type { Page } from '@playwright/test';

import { addresses } from './environment';
import type { TestUser } from './users';

// A page of the app's origin that does not run the app.
const BLANK_PAGE_PATH = '/status';

/** Does to the app what a phone's owner or its network would. */
export class AppDriver {
  constructor(private readonly page: Page) {}

  /** Opens path with the stored session, if any. */
  async open(path = '/'): Promise<void> {
    await this.page.goto(path);
  }

  async openAs(user: TestUser, path = '/'): Promise<void> {
    await this.close();
    await this.page.evaluate(storeSession, { tokens: user.tokens, account: user.account });
    await this.open(path);
  }

  /** Ends the app's process and keeps its storage. */
  async close(): Promise<void> {
    await this.page.goto(BLANK_PAGE_PATH);
  }

  /** Airplane mode. The page cannot be reloaded until goOnline; see disconnectServer for that. */
  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  /** Fails every API request while the device stays online. */
  async disconnectServer(): Promise<void> {
    await this.page.route(isApiUrl, (route) => route.abort('connectionrefused'));
  }

  async reconnectServer(): Promise<void> {
    await this.page.unroute(isApiUrl);
  }
}

function isApiUrl(url: URL): boolean {
  return url.port === String(addresses.apiPort);
}

/** Runs in the page, and writes what a sign-in leaves in the stores of dev/browser/fakeStorage.ts. */
function storeSession({ tokens, account }: Omit<TestUser, 'api'>): Promise<unknown> {
  localStorage.setItem('ringwear.tokens', JSON.stringify(tokens));
  return new Promise((resolve, reject) => {
    // The default database and store of idb-keyval.
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () => request.result.createObjectStore('keyval');
    request.onerror = reject;
    request.onsuccess = () => {
      const transaction = request.result.transaction('keyval', 'readwrite');
      transaction.objectStore('keyval').put(JSON.stringify(account), 'v1/account');
      transaction.oncomplete = () => resolve(undefined);
      transaction.onerror = reject;
    };
  });
}
