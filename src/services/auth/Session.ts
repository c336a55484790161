import { createStore } from 'zustand/vanilla';

import type { Account, Schemas } from '@/core/types';
import { JsonStorage } from '@/db/keyValueStore';
import { type ApiClient, createApiClient, unwrap, unwrapVerified } from '@/services/api/client';
import { Connection } from '@/services/api/Connection';
import { hasErrorCode } from '@/services/api/errors';
import { removeUserData } from '@/services/auth/removeUserData';
import { SessionRevoker } from '@/services/auth/SessionRevoker';
import type { Services } from '@/services/device/services';

type Tokens = Schemas['TokenPair'];

/** `expired` keeps the user's data on the phone. The other two remove it. */
type EndReason = 'signedOut' | 'expired' | 'accountDeleted';

export interface SessionState {
  isLoaded: boolean;
  account: Account | null;
  /** Why the previous session ended. Null again after the next sign-in. */
  endReason: EndReason | null;
}

const ACCOUNT_KEY = 'account';

/** The signed-in account, its tokens, and the API client that sends and refreshes them. */
export class Session {
  readonly store = createStore<SessionState>(() => ({
    isLoaded: false,
    account: null,
    endReason: null,
  }));
  readonly connection: Connection;
  readonly api: ApiClient;

  private readonly anonymousApi: ApiClient;
  private readonly storage: JsonStorage;
  private readonly revoker: SessionRevoker;
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  private accountUpdateCount = 0;

  constructor(private readonly services: Services) {
    this.connection = new Connection(services.fetch);
    this.anonymousApi = createApiClient(services.apiUrl, this.connection.sendRequest);
    this.api = createApiClient(services.apiUrl, (request) => this.sendWithRefresh(request));
    this.storage = new JsonStorage(services.keyValueStore);
    this.revoker = new SessionRevoker(this.anonymousApi, services.revocationStore);
  }

  /** Opens the stored session. It waits for no request while the account is cached. */
  async load(): Promise<void> {
    this.tokens = await this.services.tokenStore.read();
    const account = this.tokens && (await this.readOrFetchAccount());
    this.store.setState({ isLoaded: true, account });
    this.startRevocation();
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
    this.store.setState({ account: user, endReason: null });
  }

  /** Removes the user's data. The server revokes the session as soon as it can be reached. */
  async signOut(): Promise<void> {
    // A keychain error must not keep the user signed in.
    if (this.tokens) await this.revoker.enqueue(this.tokens.refresh).catch(() => undefined);
    await this.end('signedOut');
    void this.revoker.revokePending();
  }

  /** Removes the user's data after the server has deleted the account and its sessions. */
  forgetDeletedAccount(): Promise<void> {
    return this.end('accountDeleted');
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

  private async end(endReason: EndReason): Promise<void> {
    const { account } = this.store.getState();
    this.tokens = null;
    this.store.setState({ account: null, endReason });
    await this.services.tokenStore.clear();
    await this.storage.remove(ACCOUNT_KEY);
    if (account && endReason !== 'expired') await removeUserData(this.services, account.id);
  }

  private startRevocation(): void {
    const { revokePending } = this.revoker;
    this.services.networkMonitor.subscribe((isConnected) => {
      if (isConnected) void revokePending();
    });
    this.connection.subscribeToReconnection(revokePending);
    void revokePending();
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

  /** Only the server's refusal ends the session. */
  private async refreshTokens(expiredTokens: Tokens): Promise<void> {
    try {
      const body = { refresh: expiredTokens.refresh };
      const tokens = await unwrapVerified(
        this.anonymousApi.POST('/auth/refresh', { body }),
        'refresh',
      );
      if (this.tokens === expiredTokens) await this.saveTokens(tokens);
    } catch (error) {
      if (this.tokens === expiredTokens) {
        if (hasErrorCode(error, 'refresh_refused')) await this.end('expired');
        if (hasErrorCode(error, 'account_deleted')) await this.end('accountDeleted');
      }
      throw error;
    }
  }
}
