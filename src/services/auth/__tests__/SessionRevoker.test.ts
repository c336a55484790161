import { createApiClient } from '@/services/api/client';
import { SessionRevoker } from '@/services/auth/SessionRevoker';
import { FakeApi } from '@dev/api/FakeApi';
import { createErrorResponse } from '@dev/api/FakeRouter';
import { createFakeSecureValueStore } from '@dev/memoryStorage';

async function getTokensAfterRevocation(handleSignOut) {
  const api = new FakeApi();
  api.on('post', '/auth/sign-out', handleSignOut);
  const store = createFakeSecureValueStore<string[]>();
  const revoker = new SessionRevoker(createApiClient('https://api.test', api.fetch), store);
  await revoker.enqueue('refresh');
  await revoker.revokePending();
  return store.read();
}

test.each([
  ['a revocation', () => undefined],
  ['the refusal of an expired token', () => createErrorResponse(401, 'refresh_refused')],
])('%s removes the stored token', async (_, handleSignOut) => {
  expect(await getTokensAfterRevocation(handleSignOut)).toBeNull();
});

test.each([
  ['a network failure', () => Promise.reject(new TypeError('Network request failed'))],
  ['a server error', () => createErrorResponse(500, 'server_error')],
  ["a captive portal's JSON", () => Response.json({ captive: true })],
])('%s keeps the stored token', async (_, handleSignOut) => {
  expect(await getTokensAfterRevocation(handleSignOut)).toEqual(['refresh']);
});
