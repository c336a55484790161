import { randomBytes, randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient, getData } from './api';
import { readSignInCode } from './mail';
import { runManageCommand } from './manage';
import { TEST_LOGIN_EMAIL } from '../../dev/scripts/addresses';
import type { components } from '../../src/services/api/schema';

type Schemas = components['schemas'];

export interface TestUser {
  account: Schemas['Account'];
  tokens: Schemas['TokenPair'];
  api: ApiClient;
}

export function generateHandle(): string {
  return `digger_${randomBytes(4).toString('hex')}`;
}

export function generateEmail(): string {
  return `${generateHandle()}@example.com`;
}

/** Signs up a new user with an e-mailed code and, by default, completes setup. */
export async function createUser({ completeSetup = true } = {}): Promise<TestUser> {
  const handle = generateHandle();
  const email = `${handle}@example.com`;
  const anonymousApi = createApiClient();
  await anonymousApi.POST('/auth/start', { body: { email } });
  const code = await readSignInCode(email);
  const { user, ...tokens } = await getData(
    anonymousApi.POST('/auth/verify', { body: { email, code } }),
  );
  const api = createApiClient(tokens.access);
  if (!completeSetup) {
    return { account: user, tokens, api };
  }
  const account = await getData(
    api.PATCH('/account', {
      body: { handle, genres: ['Jazz', 'Rock', 'Electronic'], setup_completed: true },
    }),
  );
  return { account, tokens, api };
}

/** Starts a session for a seeded login. All tests share its data, so they must not change it. */
export async function signInAsSeededUser(email = TEST_LOGIN_EMAIL): Promise<TestUser> {
  const output = runManageCommand('create_session', email);
  const tokens = JSON.parse(output) as TestUser['tokens'];
  const api = createApiClient(tokens.access);
  return { account: await getData(api.GET('/account')), tokens, api };
}

/** Adds a record. fields holds artist and title, or a release_id that the server has stored. */
export function addRecord(user: TestUser, fields: Omit<Schemas['RecordCreateRequest'], 'id'>) {
  return getData(user.api.POST('/records', { body: { id: randomUUID(), ...fields } }));
}
