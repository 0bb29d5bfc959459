import { useRef, useState, type ReactElement } from 'react';
import { Button } from '@components/buttons';
import { Column, EmptyState, Notice } from '@components/common';
import type { CameraHandle, LocalPhoto } from '@device/viewTypes';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useLocalization } from '@hooks/useLocalization';
import { useRuntime } from '@services/RuntimeContext';
import { FullScreenModal } from './FullScreenModal';

type CameraModalProps = { onCapture(photo: LocalPhoto): void; onClose(): void };

export function CameraModal({ onCapture, onClose }: CameraModalProps): ReactElement {
  const { t } = useLocalization();
  const { CameraView } = useRuntime().device;
  const { status, isDenied, fixPermission } = useDevicePermission('camera');
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<'ready' | 'capturing' | 'failed' | 'unavailable'>('ready');
  const isUnavailable = state === 'unavailable';
  const hasPreview = status !== undefined && !isDenied && !isUnavailable;

  async function capturePhoto(): Promise<void> {
    if (!camera.current) return;
    setState('capturing');
    try {
      onCapture(await camera.current.capturePhoto());
      onClose();
    } catch {
      setState('failed');
    }
  }

  return (
    <FullScreenModal
      title={t('photos.camera')}
      onClose={onClose}
      footer={
        hasPreview && (
          <Column fill>
            {state === 'failed' && <Notice tone="red" message={t('photos.captureFailed')} />}
            <Button
              icon="camera"
              label={t('photos.takePhoto')}
              isLoading={state === 'capturing'}
              onPress={capturePhoto}
            />
          </Column>
        )
      }
    >
      {hasPreview && <CameraView ref={camera} onUnavailable={() => setState('unavailable')} />}
      {isUnavailable && (
        <EmptyState icon="camera-off-outline" message={t('photos.cameraUnavailable')} />
      )}
      {isDenied && (
        <EmptyState
          icon="camera-off-outline"
          message={t('photos.cameraDenied')}
          action={{ label: t('photos.allowCamera'), onPress: () => void fixPermission() }}
        />
      )}
    </FullScreenModal>
  );
}
