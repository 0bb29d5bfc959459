import { useImperativeHandle, type ReactElement } from 'react';
import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../viewTypes';
import { CameraPreview } from './CameraPreview';
import { JPEG_QUALITY } from './photoLibrary';

export function PhotoCamera({ ref, onUnavailable }: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
    quality: JPEG_QUALITY,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return { uri: `file://${filePath}` };
      },
    }),
    [photoOutput],
  );

  return <CameraPreview output={photoOutput} onUnavailable={onUnavailable} />;
}
