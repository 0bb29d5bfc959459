import { routes, type PhotoSize } from '@gatefold/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LocalPhoto } from '@device/viewTypes';
import { selectOrganizationId } from '@store/session.slice';
import { useAppSelector } from '@store/useAppSelector';
import { useRuntime } from './RuntimeContext';

export function usePhotoSource(id: string, size: PhotoSize): UseQueryResult<{ uri: string }> {
  const { api, device } = useRuntime();
  const organizationId = useAppSelector(selectOrganizationId);
  return useQuery({
    queryKey: ['photos', organizationId, id, size],
    queryFn: () =>
      device.photoLibrary.loadImageSource(
        api.createHttpTarget('getPhoto', { params: { id }, query: { size } }),
      ),
    // The content of a photo id never changes.
    staleTime: 'static',
  });
}

/** Returns a function that uploads a photo, and resolves to its id. */
export function useUploadPhoto(): (
  photo: LocalPhoto,
  onProgress: (fraction: number) => void,
) => Promise<string> {
  const { api, device } = useRuntime();
  return async (photo, onProgress) => {
    const body = await api.completeTransfer(
      device.photoLibrary.uploadPhoto(photo, api.createHttpTarget('uploadPhoto', {}), onProgress),
    );
    return routes.uploadPhoto.response.parse(body).id;
  };
}
