import { test as baseTest } from '@playwright/test';

import { AppDriver } from './appDriver';
import { FakeDiscogsControl } from './fakeDiscogs';
import { createUser, signInAsSeededUser, type TestUser } from './users';

interface Fixtures {
  app: AppDriver;
  /** A new user who has completed setup and owns nothing. */
  user: TestUser;
  /** The seeded login, with 412 records. Tests share it, so they must not change its data. */
  mara: TestUser;
  discogs: FakeDiscogsControl;
}

export const test = baseTest.extend<Fixtures>({
  app: ({ page }, provide) => provide(new AppDriver(page)),
  user: async ({}, provide) => provide(await createUser()),
  mara: async ({}, provide) => provide(await signInAsSeededUser()),
  discogs: async ({}, provide) => {
    const discogs = new FakeDiscogsControl();
    await provide(discogs);
    await discogs.removeFaults();
  },
});

export { expect } from '@playwright/test';
