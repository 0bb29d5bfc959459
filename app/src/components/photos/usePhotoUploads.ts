import { PENDING_PHOTO_PREFIX } from '@gatefold/contract';
import { useLayoutEffect, useRef, useState } from 'react';
import type { LocalPhoto } from '@device/viewTypes';
import { useErrorDescription } from '@hooks/useErrorDescription';
import { useLocalization } from '@hooks/useLocalization';
import { RequestError } from '@services/api.errors';
import { useUploadPhoto } from '@services/photos.service';
import { useRuntime } from '@services/RuntimeContext';

export type PhotoUpload = { photo: LocalPhoto; fraction: number; errorMessage?: string };

type PhotoUploads = {
  /** Unfinished uploads, by the placeholder that stands for each in the field's value. */
  uploads: Record<string, PhotoUpload | undefined>;
  addPhotos(photos: readonly LocalPhoto[]): void;
  startUpload(placeholder: string, photo: LocalPhoto): Promise<void>;
};

/** Adds a placeholder to `value` for each new photo, and replaces it with the id once uploaded. */
export function usePhotoUploads(
  value: readonly string[],
  onChange: (value: string[]) => void,
): PhotoUploads {
  const { t } = useLocalization();
  const { randomSource } = useRuntime().device;
  const describeError = useErrorDescription();
  const uploadPhoto = useUploadPhoto();
  const [uploads, setUploads] = useState<PhotoUploads['uploads']>({});
  // Several uploads can finish between two renders, and each must see the change of the others.
  const binding = useRef({ value, onChange });
  useLayoutEffect(() => {
    binding.current = { value, onChange };
  });

  function updateValue(getValue: (current: readonly string[]) => string[]): void {
    const newValue = getValue(binding.current.value);
    binding.current = { ...binding.current, value: newValue };
    binding.current.onChange(newValue);
  }

  async function startUpload(placeholder: string, photo: LocalPhoto): Promise<void> {
    const setUpload = (fraction: number, errorMessage?: string): void =>
      setUploads(current => ({ ...current, [placeholder]: { photo, fraction, errorMessage } }));
    setUpload(0);
    try {
      const id = await uploadPhoto(photo, fraction => setUpload(fraction));
      updateValue(current => current.map(item => (item === placeholder ? id : item)));
    } catch (error) {
      const isUnreadable =
        error instanceof RequestError && error.problem.code === 'unsupported_media_type';
      setUpload(0, isUnreadable ? t('photos.unreadable') : describeError(error));
    }
  }

  function addPhotos(photos: readonly LocalPhoto[]): void {
    for (const photo of photos) {
      const placeholder = PENDING_PHOTO_PREFIX + randomSource.createId();
      updateValue(current => [...current, placeholder]);
      void startUpload(placeholder, photo);
    }
  }

  return { uploads, addPhotos, startUpload };
}
