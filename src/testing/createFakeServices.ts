import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/device/services';
import type { FakeApi } from '@dev/api/FakeApi';
import {
  createFakeKeyValueStore,
  createFakePhotoFiles,
  createFakeSecureValueStore,
} from '@dev/memoryStorage';

/** Services that talk to `api`. Prompts are Jest mocks which answer yes by default. */
export function createFakeServices(api: FakeApi, { isSignedIn = true } = {}): Services {
  const storedValues = isSignedIn ? { 'v1/account': JSON.stringify(api.account) } : {};
  return {
    apiUrl: 'https://api.test',
    fetch: api.fetch,
    openSocket: () => ({ send: () => undefined, close: () => undefined }),
    createId: randomUUID,
    keyValueStore: createFakeKeyValueStore(new Map(Object.entries(storedValues))),
    tokenStore: createFakeSecureValueStore(
      isSignedIn ? { access: 'access', refresh: 'refresh' } : null,
    ),
    revocationStore: createFakeSecureValueStore(),
    photoFiles: createFakePhotoFiles(),
    imageCache: { prefetch: jest.fn(async () => true), clear: jest.fn(async () => undefined) },
    networkMonitor: { subscribe: jest.fn(() => () => undefined) },
    barcodeScanner: { requestPermission: jest.fn(async () => true), Preview: jest.fn(() => null) },
    browser: {
      createReturnUrl: (path) => `ringwear://${path}`,
      openAuthSession: jest.fn(async () => null),
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
    },
    crashReporter: { report: jest.fn() },
    dialogs: { confirm: jest.fn(async () => true) },
    documentPicker: { pickFile: jest.fn(async () => new Blob(['file'])) },
    photoPicker: {
      pickPhoto: jest.fn(async () => ({ status: 'picked', uri: 'file:///picked.jpg' })),
    },
    reminders: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      replaceAll: jest.fn(async () => undefined),
      subscribeToTaps: jest.fn(() => () => undefined),
      TimePicker: jest.fn(() => null),
    },
    shareSheet: {
      shareView: jest.fn(async () => undefined),
      shareCsv: jest.fn(async () => undefined),
    },
  };
}
