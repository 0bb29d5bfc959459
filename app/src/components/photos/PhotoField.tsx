import { PHOTO_COUNT_LIMIT } from '@gatefold/contract';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@components/buttons';
import { EqualColumns, Row } from '@components/common';
import { FieldFrame, type FieldProps } from '@components/inputs';
import { useAction } from '@hooks/useAction';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useDisclosure } from '@hooks/useDisclosure';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';
import { spacing } from '@theme/layout';
import { CameraModal } from './CameraModal';
import { PhotoFieldTile } from './PhotoFieldTile';
import { usePhotoUploads } from './usePhotoUploads';

type PhotoFieldProps = FieldProps &
  FieldBinding<readonly string[] | undefined, string[]> & { limit?: number };

/** Uploads photos as they are added. `photoIdsSchema` rejects the value until all have finished. */
export function PhotoField({
  value = [],
  onChange,
  limit = PHOTO_COUNT_LIMIT,
  ...field
}: PhotoFieldProps): ReactElement {
  const { t } = useLocalization();
  const { photoLibrary } = useRuntime().device;
  const { requestPermission } = useDevicePermission('camera');
  const { uploads, addPhotos, startUpload } = usePhotoUploads(value, onChange);
  const camera = useDisclosure();
  const remainingCount = limit - value.length;
  const pickAction = useAction(async () =>
    addPhotos(await photoLibrary.pickPhotos(remainingCount)),
  );
  const cameraAction = useAction(async () => {
    Keyboard.dismiss();
    await requestPermission();
    camera.open();
  });
  const reason = value.map(item => uploads[item]?.errorMessage).find(Boolean);

  return (
    <FieldFrame {...field} error={field.error ?? (reason && t('photos.uploadFailed', { reason }))}>
      {value.length > 0 && (
        <Row gap={spacing.small} wrap>
          {value.map((item, index) => (
            <PhotoFieldTile
              key={item}
              photoId={item}
              number={index + 1}
              upload={uploads[item]}
              onRetry={photo => startUpload(item, photo)}
              onRemove={() => onChange(value.filter(other => other !== item))}
            />
          ))}
        </Row>
      )}
      {remainingCount > 0 && (
        <EqualColumns>
          <Button
            variant="outline"
            isCompact
            icon="camera-outline"
            label={t('photos.camera')}
            onPress={cameraAction.run}
          />
          <Button
            variant="outline"
            isCompact
            icon="image-outline"
            label={t('photos.gallery')}
            onPress={pickAction.run}
          />
        </EqualColumns>
      )}
      {camera.isOpen && (
        <CameraModal onCapture={photo => addPhotos([photo])} onClose={camera.close} />
      )}
    </FieldFrame>
  );
}
