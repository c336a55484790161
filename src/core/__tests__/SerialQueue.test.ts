import { SerialQueue } from '@/core/SerialQueue';

test('a task starts after the previous one has ended', async () => {
  const queue = new SerialQueue();
  const events: string[] = [];

  void queue.run(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('first');
  });
  await queue.run(async () => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('a rejected task does not block the next', async () => {
  const queue = new SerialQueue();
  await expect(queue.run(() => Promise.reject(new Error('Disk full')))).rejects.toThrow();

  expect(await queue.run(async () => 'done')).toBe('done');
});
