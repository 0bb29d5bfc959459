import type { ReactElement } from 'react';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CodeScannerProps } from '../viewTypes';
import { CameraPreview } from './CameraPreview';

// A new array identity would recreate the native scanner on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function QrCodeScanner({ onScan, onUnavailable }: CodeScannerProps): ReactElement {
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onScan(rawValue);
    },
    onError: onUnavailable,
  });

  return <CameraPreview output={scannerOutput} onUnavailable={onUnavailable} />;
}
