import { getTargetPath } from '@/ui/inbox/getTargetPath';
import { buildNotification } from '@dev/api/profileRows';

test.each([
  ['follow', '/user/theo_digs'],
  ['post_commented', '/post/target'],
  ['post_hidden', '/post/target'],
  ['order_ship_reminder', '/order/target'],
  ['trade_countered', '/trade/target'],
  ['trade_address_changed', '/trade/target'],
  ['trade_refunded', '/trade/target'],
  ['content_removed', null],
  ['account_suspended', null],
] as const)('%s opens %s', (kind, expectedPath) => {
  expect(getTargetPath(buildNotification({ kind, target_id: 'target' }))).toBe(expectedPath);
});

test('an entry without a target opens nothing', () => {
  expect(getTargetPath(buildNotification({ kind: 'post_liked', target_id: null }))).toBeNull();
});
