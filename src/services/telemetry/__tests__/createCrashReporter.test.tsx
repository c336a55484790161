import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@/services/telemetry/createCrashReporter';

const PRIVATE_VALUES = ['12 Canal Street', 'Is it still for sale', 'mara@example.com', 'eyJtoken'];
const privateText = PRIVATE_VALUES.join(' ');

/** Runs the real SDK with a transport that collects what it would send. */
async function collectEvents(dsn, act) {
  const events = [];
  const transport = () => ({
    send: async ([, items]) => {
      events.push(...items.filter(([{ type }]) => type === 'event').map(([, event]) => event));
      return {};
    },
    flush: async () => true,
  });
  // These integrations would ask a Metro server to symbolicate the stack.
  const integrations = (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator');
  act(createCrashReporter({ dsn, transport, integrations, enableNative: false }));
  await Sentry.getClient()?.close(2000);
  return events;
}

function reportPrivateError(reporter) {
  Sentry.setUser({ email: 'mara@example.com' });
  Sentry.setExtra('draft', privateText);
  Sentry.addBreadcrumb({ category: 'console', message: privateText });
  Sentry.addBreadcrumb({
    category: 'fetch',
    data: { method: 'GET', status_code: 500, url: `https://api.test/search?q=${privateText}` },
  });
  reporter.report(new TypeError(privateText, { cause: new Error(privateText) }));
}

test('nothing is sent without a DSN', async () => {
  expect(await collectEvents(undefined, (reporter) => reporter.report(new Error()))).toEqual([]);
});

describe('a report', () => {
  let events;
  beforeAll(async () => {
    events = await collectEvents('https://key@sentry.test/1', reportPrivateError);
  });

  test.each(PRIVATE_VALUES)('does not contain %p', (value) => {
    expect(events).toHaveLength(1);
    expect(JSON.stringify(events)).not.toContain(value);
  });

  test('keeps the error type, the stack and the failed request', () => {
    expect(events[0].exception.values).toContainEqual(
      expect.objectContaining({ type: 'TypeError', stacktrace: { frames: expect.any(Array) } }),
    );
    expect(events[0].breadcrumbs).toMatchObject([
      { data: { method: 'GET', resource: '/search', status_code: 500 } },
    ]);
  });
});
