import { JsonStorage } from '@/db/keyValueStore';
import { EditClock } from '@/services/sync/EditClock';
import { createFakeKeyValueStore } from '@dev/memoryStorage';

test('the measured offset still applies after a restart', async () => {
  const storage = new JsonStorage(createFakeKeyValueStore());
  await new EditClock(storage, () => 0).setOffset(60_000);

  const clock = new EditClock(storage, () => 0);
  await clock.load(undefined);

  expect(clock.issueEditTime()).toBe('1970-01-01T00:01:00.000Z');
});

test('edit times do not decrease when the clock is set back', () => {
  const getPhoneTime = jest.fn().mockReturnValueOnce(5000).mockReturnValueOnce(1000);
  const clock = new EditClock(new JsonStorage(createFakeKeyValueStore()), getPhoneTime);

  const firstTime = clock.issueEditTime();

  expect(clock.issueEditTime()).toBe(firstTime);
});
