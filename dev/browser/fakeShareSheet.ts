import { captureRef } from 'react-native-view-shot';

import type { ShareSheet } from '@/services/device/shareSheet';

function download(fileName: string, href: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href }).click();
}

/** Downloads what a phone would share. */
export const fakeShareSheet: ShareSheet = {
  async shareView(view, size) {
    download('ringwear.png', await captureRef(view, { ...size, result: 'data-uri' }));
  },
  async shareCsv(fileName, content) {
    download(fileName, URL.createObjectURL(new Blob([content.slice()], { type: 'text/csv' })));
  },
};
