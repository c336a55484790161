import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export interface Browser {
  /** Returns the deep link that brings a browser flow back to `path` in the app. */
  createReturnUrl(path: string): string;
  /**
   * Shows `url` until it redirects to `returnUrl`. Returns that final URL, or null if closed.
   * An ephemeral session has none of the user's cookies, and iOS shows no sign-in prompt for it.
   */
  openAuthSession(
    url: string,
    returnUrl: string,
    options?: { preferEphemeralSession: boolean },
  ): Promise<string | null>;
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export const browser: Browser = {
  createReturnUrl: (path) => Linking.createURL(path),
  async openAuthSession(url, returnUrl, options) {
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl, options);
    return result.type === 'success' ? result.url : null;
  },
  async openUrl(url) {
    await WebBrowser.openBrowserAsync(url);
  },
  openSettings: () => Linking.openSettings(),
};
