import { deviceServices } from '@/services/device/deviceServices';
import type { Services } from '@/services/device/services';
import { fakeBarcodeScanner } from '@dev/browser/fakeBarcodeScanner';
import { fakeBrowser } from '@dev/browser/fakeBrowser';
import { fakeDialogs } from '@dev/browser/fakeDialogs';
import { fakeDocumentPicker, fakePhotoPicker } from '@dev/browser/fakePickers';
import { fakeReminders } from '@dev/browser/fakeReminders';
import { fakeShareSheet } from '@dev/browser/fakeShareSheet';
import {
  createFakePhotoFiles,
  createFakeSecureValueStore,
  fakeKeyValueStore,
} from '@dev/browser/fakeStorage';
import { preparePage } from '@dev/browser/preparePage';

/** The device services, with a fake for each one that a browser lacks. */
export async function createBrowserServices(): Promise<Services> {
  preparePage();
  return {
    ...deviceServices,
    // crypto.randomUUID needs a secure origin, which a LAN address is not.
    createId: () => URL.createObjectURL(new Blob()).slice(-36),
    barcodeScanner: fakeBarcodeScanner,
    browser: fakeBrowser,
    dialogs: fakeDialogs,
    documentPicker: fakeDocumentPicker,
    imageCache: { prefetch: async () => true, clear: async () => undefined },
    keyValueStore: fakeKeyValueStore,
    photoFiles: await createFakePhotoFiles(),
    photoPicker: fakePhotoPicker,
    reminders: fakeReminders,
    revocationStore: createFakeSecureValueStore('ringwear.revocations'),
    shareSheet: fakeShareSheet,
    tokenStore: createFakeSecureValueStore('ringwear.tokens'),
  };
}
