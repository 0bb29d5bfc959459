import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  type CameraDevice,
  type CameraOutput,
} from 'react-native-vision-camera';
import { useAppState } from '../useAppState';

type CameraPreviewProps = { output: CameraOutput; onUnavailable: () => void };

async function findCameraDevice(): Promise<CameraDevice | undefined> {
  return (await getDefaultCameraDevice('back')) ?? getDefaultCameraDevice('front');
}

export function CameraPreview({ output, onUnavailable }: CameraPreviewProps): ReactElement | null {
  // useCameraDevice returns undefined both while loading and when there is no camera.
  const [device, setDevice] = useState<CameraDevice>();
  const isActive = useAppState() === 'active';
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    let isMounted = true;
    void findCameraDevice()
      .catch(() => undefined)
      .then(foundDevice => {
        if (!isMounted) return;
        if (foundDevice) setDevice(foundDevice);
        else reportUnavailable();
      });
    return () => {
      isMounted = false;
    };
  }, []);

  if (!device) return null;
  return (
    <Camera
      style={styles.preview}
      // The default SurfaceView does not support the layering and clipping of a sheet.
      implementationMode="compatible"
      device={device}
      isActive={isActive}
      outputs={[output]}
      onError={onUnavailable}
    />
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
