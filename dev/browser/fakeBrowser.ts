import type { Browser } from '@/services/device/browser';

const POLL_INTERVAL_MS = 50;

function readUrl(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    // A page of another origin hides its URL.
    return '';
  }
}

/** Runs browser flows in a popup window. */
export const fakeBrowser: Browser = {
  createReturnUrl: (path) => new URL(path, location.origin).href,
  openAuthSession: (url, returnUrl) =>
    new Promise((resolve) => {
      const popup = window.open(url, '_blank', 'width=390,height=844');
      const timer = setInterval(() => {
        const currentUrl = popup ? readUrl(popup) : '';
        const hasReturned = currentUrl.startsWith(returnUrl);
        if (popup && !popup.closed && !hasReturned) return;
        clearInterval(timer);
        popup?.close();
        resolve(hasReturned ? currentUrl : null);
      }, POLL_INTERVAL_MS);
    }),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    console.info('A phone would open the system settings.');
  },
};
