import type { Page } from '@playwright/test';

/** Two readable rows, the second with an unreadable date, and a bad row 4. */
export const COLLECTION_CSV = `Artist,Title,Format,release_id,Date Added,Collection Media Condition
Haru Mori,Garden Music,"LP, Album",900000001,2021-03-04 10:15:00,Very Good Plus (VG+)
Ada Marlowe,Blue Hours,"12"", EP",900000002,last spring,
The Lanterns,Low Tide,LP,9.00E+08,,
`;

export const WANTLIST_CSV = `Artist,Title,Rating,release_id,Notes
Haru Mori,Garden Music,,900000001,
`;

export async function pickCsvFile(page: Page, content: string | Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  const file = { name: 'collection.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
