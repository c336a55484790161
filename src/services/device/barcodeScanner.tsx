import { Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export interface ScannerPreviewProps {
  /** Called for each camera frame that shows a barcode. */
  onScan: (barcode: string) => void;
  isTorchOn: boolean;
}

export interface BarcodeScanner {
  requestPermission(): Promise<boolean>;
  /** The camera image. It fills its parent. */
  Preview: ComponentType<ScannerPreviewProps>;
}

function CameraPreview({ onScan, isTorchOn }: ScannerPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const barcodeScanner: BarcodeScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Preview: CameraPreview,
};
