import { createStore } from 'zustand/vanilla';

import type { Account, Schemas } from '@/core/types';
import { getUserStorage, JsonStorage } from '@/db/keyValueStore';
import { listPhotosToUpload } from '@/db/outbox';
import { type ApiClient, createApiClient, unwrap, unwrapVerified } from '@/services/api/client';
import { Connection } from '@/services/api/Connection';
import { hasErrorCode } from '@/services/api/errors';
import type { Services } from '@/services/device/services';

type Tokens = Schemas['TokenPair'];
type SessionServices = Pick<
  Services,
  'apiUrl' | 'fetch' | 'tokenStore' | 'keyValueStore' | 'photoFiles'
>;

export interface SessionState {
  isLoaded: boolean;
  account: Account | null;
  /** True after the server refused a refresh, until the next sign-in. */
  hasExpired: boolean;
}

const ACCOUNT_KEY = 'account';

/** The signed-in account, its tokens, and the API client that sends and refreshes them. */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    isLoaded: false,
    account: null,
    hasExpired: false,
  }));
  readonly connection: Connection;
  readonly api: ApiClient;

  private readonly anonymousApi: ApiClient;
  private readonly storage: JsonStorage;
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private accountUpdateCount = 0;

  constructor(private readonly services: SessionServices) {
    this.connection = new Connection(services.fetch);
    this.anonymousApi = createApiClient(services.apiUrl, this.connection.sendRequest);
    this.api = createApiClient(services.apiUrl, (request) => this.sendWithRefresh(request));
    this.storage = new JsonStorage(services.keyValueStore);
  }

  /** Opens the stored session. It makes no request while the account is cached. */
  async load(): Promise<void> {
    this.tokens = await this.services.tokenStore.read();
    const account = this.tokens && (await this.readOrFetchAccount());
    this.store.setState({ isLoaded: true, account });
  }

  async sendCode(email: string): Promise<void> {
    await unwrap(this.anonymousApi.POST('/auth/start', { body: { email } }));
  }

  async signIn(email: string, code: string): Promise<void> {
    const { user, ...tokens } = await unwrap(
      this.anonymousApi.POST('/auth/verify', { body: { email, code } }),
    );
    await this.storage.write(ACCOUNT_KEY, user);
    await this.saveTokens(tokens);
    this.store.setState({ account: user, hasExpired: false });
  }

  /** Removes the user's stored data, and revokes the session if the server can be reached. */
  async signOut(): Promise<void> {
    const { account } = this.store.getState();
    if (this.tokens) {
      const body = { refresh: this.tokens.refresh };
      this.anonymousApi.POST('/auth/sign-out', { body }).catch(() => undefined);
    }
    await this.end({ hasExpired: false });
    const { keyValueStore, photoFiles } = this.services;
    if (account) await getUserStorage(keyValueStore, account.id).clear();
    // The remaining outboxes belong to users whose sessions have expired.
    await photoFiles.removeAllExcept(await listPhotosToUpload(keyValueStore));
  }

  async reloadAccount(): Promise<void> {
    const updateCountAtStart = this.accountUpdateCount;
    const account = await unwrap(this.api.GET('/account'));
    // An update that finished in the meantime may be newer than this response.
    if (this.accountUpdateCount === updateCountAtStart) await this.saveAccount(account);
  }

  async updateAccount(changes: Schemas['PatchedAccountUpdateRequest']): Promise<void> {
    const account = await unwrap(this.api.PATCH('/account', { body: changes }));
    this.accountUpdateCount += 1;
    await this.saveAccount(account);
  }

  /** The iOS keychain outlives the app, so a reinstall has tokens and no cached account. */
  private async readOrFetchAccount(): Promise<Account | null> {
    const cachedAccount = await this.storage.read<Account>(ACCOUNT_KEY);
    if (cachedAccount) return cachedAccount;
    const account = await unwrapVerified(this.api.GET('/account'), 'id').catch(() => null);
    await this.storage.write(ACCOUNT_KEY, account);
    return account;
  }

  private async saveAccount(account: Account): Promise<void> {
    if (this.store.getState().account?.id !== account.id) return;
    this.store.setState({ account });
    await this.storage.write(ACCOUNT_KEY, account);
  }

  private async saveTokens(tokens: Tokens): Promise<void> {
    // Assigned first, so that a sign-out during the write is not undone.
    this.tokens = tokens;
    await this.services.tokenStore.write(tokens);
  }

  private async end({ hasExpired }: { hasExpired: boolean }): Promise<void> {
    this.tokens = null;
    this.store.setState({ account: null, hasExpired });
    await this.services.tokenStore.clear();
    await this.storage.remove(ACCOUNT_KEY);
  }

  private async sendWithRefresh(request: Request): Promise<Response> {
    const sentTokens = this.tokens;
    const userId = this.store.getState().account?.id;
    const response = await this.sendWithToken(request.clone());
    if (response.status !== 401 || !sentTokens) return response;

    if (this.tokens === sentTokens) {
      this.pendingRefresh ??= this.refreshTokens(sentTokens).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    const isSameUser = this.store.getState().account?.id === userId;
    return isSameUser ? this.sendWithToken(request) : response;
  }

  private sendWithToken(request: Request): Promise<Response> {
    if (this.tokens) request.headers.set('Authorization', `Bearer ${this.tokens.access}`);
    return this.connection.sendRequest(request);
  }

  /** Only the server's refusal ends the session. The user's outbox stays for the next sign-in. */
  private async refreshTokens(expiredTokens: Tokens): Promise<void> {
    try {
      const body = { refresh: expiredTokens.refresh };
      const tokens = await unwrapVerified(
        this.anonymousApi.POST('/auth/refresh', { body }),
        'refresh',
      );
      if (this.tokens === expiredTokens) await this.saveTokens(tokens);
    } catch (error) {
      if (hasErrorCode(error, 'refresh_refused') && this.tokens === expiredTokens) {
        await this.end({ hasExpired: true });
      }
      throw error;
    }
  }
}
