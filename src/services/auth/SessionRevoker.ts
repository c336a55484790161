import { SerialQueue } from '@/core/SerialQueue';
import { type ApiClient, unwrap } from '@/services/api/client';
import { ApiError } from '@/services/api/errors';
import type { SecureValueStore } from '@/services/device/secureStore';

/** Keeps the refresh token of each signed-out session until the server has revoked it. */
export class SessionRevoker {
  private readonly writeQueue = new SerialQueue();

  constructor(
    private readonly anonymousApi: ApiClient,
    private readonly store: SecureValueStore<string[]>,
  ) {}

  enqueue(refreshToken: string): Promise<void> {
    return this.updateTokens((tokens) => [...tokens, refreshToken]);
  }

  /** Never rejects. A token that is not revoked stays stored for the next call. */
  revokePending = async (): Promise<void> => {
    try {
      for (const refreshToken of (await this.store.read()) ?? []) {
        if (!(await this.revokeSession(refreshToken))) continue;
        await this.updateTokens((tokens) => tokens.filter((token) => token !== refreshToken));
      }
    } catch {
      // The server or the keychain is unavailable.
    }
  };

  /** Returns whether the API confirmed that the session no longer exists. */
  private async revokeSession(refresh: string): Promise<boolean> {
    const call = this.anonymousApi.POST('/auth/sign-out', { body: { refresh } });
    try {
      await unwrap(call);
    } catch (error) {
      return error instanceof ApiError && error.status === 401;
    }
    // A captive portal answers 200.
    return (await call).response.status === 204;
  }

  private updateTokens(getTokens: (storedTokens: string[]) => string[]): Promise<void> {
    return this.writeQueue.run(async () => {
      const tokens = getTokens((await this.store.read()) ?? []);
      await (tokens.length > 0 ? this.store.write(tokens) : this.store.clear());
    });
  }
}
