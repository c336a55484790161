import { randomUUID } from 'expo-crypto';

import { barcodeScanner } from '@/services/device/barcodeScanner';
import { browser } from '@/services/device/browser';
import { dialogs } from '@/services/device/dialogs';
import { documentPicker } from '@/services/device/documentPicker';
import { imageCache } from '@/services/device/imageCache';
import { keyValueStore } from '@/services/device/keyValueStore';
import { networkMonitor } from '@/services/device/networkMonitor';
import { photoFiles } from '@/services/device/photoFiles';
import { photoPicker } from '@/services/device/photoPicker';
import { reminders } from '@/services/device/reminders';
import { createSecureValueStore } from '@/services/device/secureStore';
import type { Services } from '@/services/device/services';
import { shareSheet } from '@/services/device/shareSheet';
import { openSocket } from '@/services/device/socket';
import { createCrashReporter } from '@/services/telemetry/createCrashReporter';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled.');

export const deviceServices: Services = {
  apiUrl,
  fetch: (request, init) => fetch(request, init),
  openSocket,
  createId: randomUUID,
  barcodeScanner,
  browser,
  crashReporter: createCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
  dialogs,
  documentPicker,
  imageCache,
  keyValueStore,
  networkMonitor,
  photoFiles,
  photoPicker,
  reminders,
  revocationStore: createSecureValueStore('revocations'),
  shareSheet,
  tokenStore: createSecureValueStore('tokens'),
};
