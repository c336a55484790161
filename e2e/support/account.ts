import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressDialogButton(page: Page, name: string): Promise<void> {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

export async function pickLibraryPhoto(page: Page, filePath = 'assets/icon.png'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(filePath);
}

/** Goes from the welcome screen to the code screen. */
export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await pressButton(page, 'Continue with email');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByLabel('Six-digit code').waitFor();
}

/** Returns a six-digit code that differs from `code`. */
export function getWrongCode(code: string): string {
  return code === '271828' ? '314159' : '271828';
}

export async function submitHandle(page: Page, handle: string): Promise<void> {
  await page.getByLabel('Handle').fill(handle);
  await pressButton(page, 'Continue');
}

export async function checkThreeGenres(page: Page): Promise<void> {
  for (const name of ['Jazz', 'Funk / Soul', 'Reggae']) {
    await page.getByRole('checkbox', { name }).click();
  }
}

export async function chooseAvatar(page: Page, filePath?: string): Promise<void> {
  await pressButton(page, 'Add a photo');
  await pickLibraryPhoto(page, filePath);
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
}

/** Presses Connect Discogs, and has `authorize` complete the consent page. */
export async function connectDiscogs(
  page: Page,
  authorize: (consentPage: Page) => Promise<void>,
): Promise<void> {
  const consentPage = page.waitForEvent('popup');
  await pressButton(page, 'Connect Discogs');
  await authorize(await consentPage);
  await page.getByText(/^Connected as/).waitFor();
}
