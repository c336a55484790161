import path from 'node:path';

import {
  buildAddresses,
  DEFAULT_DATABASE_URL,
  getPortOffset,
  LOOPBACK_HOST,
} from '../../dev/scripts/addresses';
import {
  buildServerEnvironment,
  type Environment,
  ROOT_DIRECTORY,
  TEST_SETTINGS,
} from '../../dev/scripts/server';

const TEST_PORT_OFFSET = 100;

export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/e2e');

export const isReusingDevServer = process.env.E2E_REUSE_DEV_SERVER === '1';

export const addresses = buildAddresses(
  LOOPBACK_HOST,
  getPortOffset() + (isReusingDevServer ? 0 : TEST_PORT_OFFSET),
);

/** Settings that keep a test run apart from `npm run dev` and from other checkouts. */
function buildIsolatedEnvironment(): Environment {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname += '_playwright';
  return {
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: databaseUrl.pathname.slice(1),
    MEDIA_ROOT: path.join(OUTPUT_DIRECTORY, 'media'),
  };
}

export const serverEnvironment: Environment = {
  ...buildServerEnvironment(addresses),
  ...TEST_SETTINGS,
  ...(isReusingDevServer ? {} : buildIsolatedEnvironment()),
};
