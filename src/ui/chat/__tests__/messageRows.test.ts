import { buildMessageRows } from '@/ui/chat/messageRows';
import { buildMessage, OTHER_AUTHOR } from '@dev/api/FakeChatServer';

/** Builds messages from [day of January, hour, minute], oldest first, and returns them newest first. */
function buildMessagesAt(...times: [number, number, number][]) {
  return times
    .map((time, index) =>
      buildMessage(index + 1, { created_at: new Date(2026, 0, ...time).toISOString() }),
    )
    .reverse();
}

it('groups one author’s messages until a pause of over five minutes', () => {
  const rows = buildMessageRows(buildMessagesAt([8, 12, 0], [8, 12, 5], [8, 12, 11]));
  expect(rows.map(({ startsGroup, endsGroup }) => [startsGroup, endsGroup])).toEqual([
    [true, true],
    [false, true],
    [true, false],
  ]);
});

it('starts a group for another author', () => {
  const reply = buildMessage(2, { author: { ...OTHER_AUTHOR, id: 'ines' } });
  expect(buildMessageRows([reply, buildMessage(1)])[0]?.startsGroup).toBe(true);
});

it('starts a day and a group at local midnight', () => {
  const [row] = buildMessageRows(buildMessagesAt([8, 23, 59], [9, 0, 1]));
  expect(row).toMatchObject({ startsDay: '2026-01-09', startsGroup: true });
});

it('leaves removed messages out', () => {
  expect(buildMessageRows([buildMessage(1, { is_removed: true })])).toEqual([]);
});
