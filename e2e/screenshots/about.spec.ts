import { expect, test } from '../support/fixtures';
import { saveScreenshots } from '../support/screenshots';

test('privacy, about and an unknown link', async ({ app, page, user }) => {
  await app.openAs(user, '/privacy');
  await expect(page.getByRole('heading', { name: 'Only you' })).toBeVisible();
  await saveScreenshots(page, 'privacy');

  await app.open('/about');
  await expect(page.getByText(/not affiliated with/)).toBeVisible();
  await saveScreenshots(page, 'about');

  await app.open('/nowhere');
  await expect(page.getByText('Nothing on this side')).toBeVisible();
  await saveScreenshots(page, 'not-found');
});
