import { pressButton } from './support/account';
import { createBlockingOrder } from './support/deletion';
import { expect, test } from './support/fixtures';
import { listStoredKeys } from './support/storage';
import { addRecord } from './support/users';

test('a seller can delete their account once their order has closed', async ({
  app,
  page,
  user,
}) => {
  const { cancelOrder } = await createBlockingOrder(user);
  await app.openAs(user, '/settings');
  await pressButton(page, 'Delete account');
  await page.getByText('Order still open').waitFor();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await page.getByText('Order still open').click();
  await page.waitForURL(/\/order\//);
  await cancelOrder();
  await page.goBack();

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect(user.api.GET('/account')).rejects.toThrow('401');
});

test('a deletion on another phone removes the collection from this one', async ({
  app,
  page,
  user,
}) => {
  await addRecord(user, { artist: 'Ada Marlowe', title: 'Blue Hours' });
  await app.openAs(user);
  await expect.poll(() => listStoredKeys(page)).toContainEqual(expect.stringContaining('/cache/'));
  await app.close();
  await user.api.DELETE('/account');

  await app.open();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
});
