import type { Page } from '@playwright/test';

/** Returns the keys in the stores of dev/browser/fakeStorage.ts. */
export async function listStoredKeys(page: Page): Promise<string[]> {
  const keys = await page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const request = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();
          request.onsuccess = () =>
            resolve([...request.result.map(String), ...Object.keys(localStorage)]);
        };
      }),
  );
  return keys.filter((key) => key.startsWith('v1/') || key.startsWith('ringwear.'));
}
