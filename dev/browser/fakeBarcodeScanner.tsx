import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BarcodeScanner, ScannerPreviewProps } from '@/services/device/barcodeScanner';
import { isPermissionGranted } from '@dev/browser/permissions';

/** Scans the `detail` of `dispatchEvent(new CustomEvent('barcode', { detail }))`. */
function FakePreview({ onScan }: ScannerPreviewProps) {
  useEffect(() => {
    const handleBarcode = (event: Event) => onScan((event as CustomEvent<string>).detail);
    window.addEventListener('barcode', handleBarcode);
    return () => window.removeEventListener('barcode', handleBarcode);
  }, [onScan]);
  return (
    <View testID="fake-camera" style={[StyleSheet.absoluteFill, { backgroundColor: '#3A3631' }]} />
  );
}

export const fakeBarcodeScanner: BarcodeScanner = {
  requestPermission: async () => isPermissionGranted('camera'),
  Preview: FakePreview,
};
