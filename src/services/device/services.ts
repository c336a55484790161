import type { Schemas } from '@/core/types';
import type { KeyValueStore } from '@/db/keyValueStore';
import type { Fetch } from '@/services/api/Connection';
import type { BarcodeScanner } from '@/services/device/barcodeScanner';
import type { Browser } from '@/services/device/browser';
import type { Dialogs } from '@/services/device/dialogs';
import type { DocumentPicker } from '@/services/device/documentPicker';
import type { ImageCache } from '@/services/device/imageCache';
import type { NetworkMonitor } from '@/services/device/networkMonitor';
import type { PhotoFiles } from '@/services/device/photoFiles';
import type { PhotoPicker } from '@/services/device/photoPicker';
import type { Reminders } from '@/services/device/reminders';
import type { SecureValueStore } from '@/services/device/secureStore';
import type { ShareSheet } from '@/services/device/shareSheet';
import type { OpenSocket } from '@/services/device/socket';
import type { CrashReporter } from '@/services/telemetry/createCrashReporter';

/** Everything that the app needs from the phone. The entry point hands it to `App`. */
export interface Services {
  apiUrl: string;
  fetch: Fetch;
  openSocket: OpenSocket;
  createId: () => string;
  barcodeScanner: BarcodeScanner;
  browser: Browser;
  crashReporter: CrashReporter;
  dialogs: Dialogs;
  documentPicker: DocumentPicker;
  imageCache: ImageCache;
  keyValueStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  reminders: Reminders;
  /** The refresh tokens of signed-out sessions that the server has yet to revoke. */
  revocationStore: SecureValueStore<string[]>;
  shareSheet: ShareSheet;
  tokenStore: SecureValueStore<Schemas['TokenPair']>;
}
