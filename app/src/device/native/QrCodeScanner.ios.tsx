import type { ReactElement } from 'react';
import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';
import type { CodeScannerProps } from '../viewTypes';
import { CameraPreview } from './CameraPreview';

// A new array identity would recreate the native output on every render.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function QrCodeScanner({ onScan, onUnavailable }: CodeScannerProps): ReactElement {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) if (value) onScan(value);
    },
  });

  return <CameraPreview output={objectOutput} onUnavailable={onUnavailable} />;
}
