import type { FetchBlobResponse, StatefulPromise } from 'react-native-blob-util';

const IDLE_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 200;

/** Cancels `transfer` when it makes no progress. blob-util sets no read timeout for a file download. */
export async function awaitTransfer(
  transfer: StatefulPromise<FetchBlobResponse>,
  onUploadProgress?: (fraction: number) => void,
): Promise<FetchBlobResponse> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => void transfer.cancel(), IDLE_TIMEOUT_MS);
  };

  restartTimer();
  try {
    return await transfer
      .progress({ interval: PROGRESS_INTERVAL_MS }, restartTimer)
      .uploadProgress({ interval: PROGRESS_INTERVAL_MS }, (sentBytes, totalBytes) => {
        restartTimer();
        if (totalBytes > 0) onUploadProgress?.(sentBytes / totalBytes);
      });
  } finally {
    clearTimeout(timer);
  }
}
