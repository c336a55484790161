import { pressButton } from '../support/account';
import { createBlockingOrder } from '../support/deletion';
import { test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';

test.slow();

test('account deletion', async ({ app, page, user }) => {
  await app.openAs(user, '/settings/delete-account');
  await page.getByRole('button', { name: 'Delete my account', disabled: false }).waitFor();
  await saveScreenshots(page, 'delete-account');

  await app.goOffline();
  await page.getByText('Offline').filter({ visible: true }).waitFor();
  await saveScreenshots(page, 'delete-account-offline');
  await app.goOnline();

  await pressButton(page, 'Delete my account');
  await saveScreenshots(page, 'delete-account-confirmation');
  const { buyer, order, cancelOrder } = await createBlockingOrder(user);
  await pressButton(page, 'Delete for good');
  await page.getByText('Order still open').waitFor();
  await saveScreenshots(page, 'delete-account-blocked');

  await cancelOrder();
  await user.api.DELETE('/account');
  await app.open();
  await page.getByText('Your account has been deleted.').waitFor();
  await saveScreenshots(page, 'delete-account-done');

  await app.openAs(buyer, `/order/${order.id}`);
  await page.getByText('Slow Burn').first().waitFor();
  await saveScreenshots(page, 'order-deleted-seller');
});
