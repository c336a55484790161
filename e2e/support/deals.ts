import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { runManageCommand } from './manage';

/** Lets time pass for one order or trade. */
export function moveDeadlines(dealId: string, { days = 0, minutes = 0 }): void {
  runManageCommand('move_deadlines', dealId, `--days=${days}`, `--minutes=${minutes}`);
}

/** Returns the id of the order or trade whose screen is open. */
export function getOpenDealId(page: Page): string {
  return path.basename(new URL(page.url()).pathname);
}

export async function expectHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export function confirmDialog(page: Page, name: string): Promise<void> {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}
