import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface ShareSheet {
  /**
   * Shares `view` as a PNG of exactly `size` pixels. The view needs `collapsable={false}`, and is
   * sharp on Android only if it is laid out at that many pixels.
   */
  shareView(view: View, size: { width: number; height: number }): Promise<void>;
  shareCsv(fileName: string, content: Uint8Array): Promise<void>;
}

export const shareSheet: ShareSheet = {
  async shareView(view, { width, height }) {
    // view-shot takes points on iOS and pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(view, { width: width / scale, height: height / scale });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareCsv(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
