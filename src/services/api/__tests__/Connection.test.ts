import { Connection } from '@/services/api/Connection';

const PHONE_TIME = Date.parse('2026-03-01T12:00:00Z');

const createRequest = (path = '/account', method = 'GET') =>
  new Request(`https://api.test${path}`, { method });

function waitForAbort(_, { signal }): Promise<Response> {
  return new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

async function getStateAfterResponse(init: ResponseInit) {
  const connection = new Connection(async () => new Response(null, init));
  await connection.sendRequest(createRequest());
  return connection.store.getState();
}

beforeEach(() => jest.useFakeTimers({ now: PHONE_TIME }));
afterEach(() => jest.useRealTimers());

test('a timeout counts as offline', async () => {
  const connection = new Connection(waitForAbort);
  const outcome = connection.sendRequest(createRequest()).catch((error) => error.name);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBe('AbortError');
  expect(connection.store.getState().isOnline).toBe(false);
});

test('an upload has a longer timeout', async () => {
  const connection = new Connection(waitForAbort);
  connection.sendRequest(createRequest('/media', 'POST')).catch(() => undefined);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(connection.store.getState().isOnline).toBe(true);
});

test('a response after a failure counts as online', async () => {
  const fetch = jest.fn().mockRejectedValueOnce(new TypeError()).mockResolvedValue(new Response());
  const connection = new Connection(fetch);
  await expect(connection.sendRequest(createRequest())).rejects.toThrow(TypeError);

  await connection.sendRequest(createRequest());

  expect(connection.store.getState().isOnline).toBe(true);
});

test.each([
  [404, true],
  [500, true],
  [502, false],
  [504, false],
])('status %i gives isOnline %s', async (status, isOnline) => {
  expect(await getStateAfterResponse({ status })).toMatchObject({ isOnline });
});

test.each([
  ['ahead', 'Sun, 01 Mar 2026 13:00:00 GMT', 3_600_000],
  ['behind', 'Sun, 01 Mar 2026 11:59:00 GMT', -60_000],
  ['within the header’s precision', 'Sun, 01 Mar 2026 11:59:58 GMT', 0],
  ['unreadable', 'soon', null],
])('the clock offset when the server’s date is %s', async (_, date, clockOffsetMs) => {
  expect(await getStateAfterResponse({ headers: { Date: date } })).toMatchObject({ clockOffsetMs });
});
