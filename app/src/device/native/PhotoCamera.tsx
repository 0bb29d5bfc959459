import { useImperativeHandle, type ReactElement } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from '../viewTypes';
import { CameraPreview } from './CameraPreview';

export function PhotoCamera({ ref, onUnavailable }: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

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
