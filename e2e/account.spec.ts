import {
  checkThreeGenres,
  chooseAvatar,
  connectDiscogs,
  getWrongCode,
  pressButton,
  requestSignInCode,
  submitHandle,
} from './support/account';
import { getData } from './support/api';
import { expect, test } from './support/fixtures';
import { readSignInCode } from './support/mail';
import { listStoredKeys } from './support/storage';
import { addRecord, createUser, generateEmail, generateHandle } from './support/users';

test('acceptance check 1: new account finishes setup', async ({ app, page }) => {
  const email = generateEmail();
  await app.open();

  await requestSignInCode(page, email);
  await page.getByLabel('Six-digit code').pressSequentially(await readSignInCode(email));
  await submitHandle(page, generateHandle());
  await checkThreeGenres(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Skip for now');
  await pressButton(page, 'Finish');

  await expect(page.getByText('No records yet')).toBeVisible();
});

test('a wrong code is refused and the right one still works', async ({ app, page, user }) => {
  await app.open();
  await requestSignInCode(page, user.account.email.toUpperCase());
  const code = await readSignInCode(user.account.email);

  await page.getByLabel('Six-digit code').fill(getWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('That code isn’t right');
  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', { name: 'Collection' })).toBeVisible();
});

test('a handle that another collector has is shown as taken', async ({ app, page }) => {
  await app.openAs(await createUser({ completeSetup: false }));

  await page.getByLabel('Handle').fill('mara_spins');

  await expect(page.getByRole('alert')).toContainText('That handle is taken');
});

test('setup resumes after a restart', async ({ app, page }) => {
  await app.openAs(await createUser({ completeSetup: false }));
  await submitHandle(page, generateHandle());
  await checkThreeGenres(page);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 3 of 4')).toBeVisible();

  await app.close();
  await app.open();

  await expect(page.getByText('Step 3 of 4')).toBeVisible();
});

test('a stalled import does not block Finish', async ({ app, discogs, page }) => {
  const username = await discogs.createAccount('collector_250');
  await discogs.addFault({ username, endpoint: 'collection', page: 2, stall: true });
  await app.openAs(await createUser({ completeSetup: false }));
  await submitHandle(page, generateHandle());
  await checkThreeGenres(page);
  await pressButton(page, 'Continue');
  await connectDiscogs(page, (consentPage) =>
    discogs.authorizeOnConsentPage(consentPage, username),
  );
  await pressButton(page, 'Continue');
  await expect(page.getByText('100/250')).toBeVisible();

  await pressButton(page, 'Finish');

  await expect(page.getByRole('heading', { name: 'Collection' })).toBeVisible();
});

test('a denied photo permission is explained with a way to Settings', async ({ app, page }) => {
  await app.openAs(await createUser({ completeSetup: false }));
  await page.evaluate(() => localStorage.setItem('denyPermission.camera', 'true'));

  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Take a photo');

  const dialog = page.getByRole('alertdialog', { name: 'Ringwear can’t use the camera' });
  await expect(dialog.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('an edited profile reaches the server', async ({ app, page, user }) => {
  await app.openAs(user, '/profile');
  await pressButton(page, 'Edit profile');
  await chooseAvatar(page);
  await page.getByLabel('Bio').fill('Mono only');

  await pressButton(page, 'Save');

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect(await getData(user.api.GET('/account'))).toMatchObject({
    bio: 'Mono only',
    avatar_url: expect.stringContaining('http'),
  });
});

test('sign-out clears the phone and revokes the session', async ({ app, page, user }) => {
  await addRecord(user, { artist: 'Ada Marlowe', title: 'Blue Hours' });
  await app.openAs(user, '/settings');
  await expect.poll(() => listStoredKeys(page)).toContainEqual(expect.stringContaining('/cache/'));
  const revocation = page.waitForResponse(
    (response) => response.url().endsWith('/auth/sign-out') && response.status() === 204,
  );

  await pressButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect.poll(() => listStoredKeys(page)).toEqual([]);
  await revocation;
  const body = { refresh: user.tokens.refresh };
  await expect(user.api.POST('/auth/refresh', { body })).rejects.toThrow('refresh_refused');
});

test('an offline sign-out revokes the session once the phone is online', async ({
  app,
  page,
  user,
}) => {
  await app.openAs(user, '/settings');
  await page.getByText('Linked account').waitFor();
  await app.goOffline();
  await pressButton(page, 'Sign out');
  await expect.poll(() => listStoredKeys(page)).toEqual(['ringwear.revocations']);

  await app.goOnline();

  await expect.poll(() => listStoredKeys(page)).toEqual([]);
  const body = { refresh: user.tokens.refresh };
  await expect(user.api.POST('/auth/refresh', { body })).rejects.toThrow('refresh_refused');
});
