import { AwsClient } from 'aws4fetch';
import { ApiError } from '../http/ApiError';
import type { FileStorage } from './types';

const REQUEST_TIMEOUT_MS = 12_000;

type S3Credentials = { region: string; accessKeyId: string; secretAccessKey: string };

/** `bucketUrl` is in path style or virtual-host style. */
export function createS3FileStorage(bucketUrl: string, credentials: S3Credentials): FileStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** Resolves to null for a missing object, except on `PUT`. */
  async function sendRequest(
    method: 'GET' | 'PUT' | 'DELETE',
    key: string,
    body?: Buffer,
  ): Promise<Buffer | null> {
    const response = await client
      .fetch(`${bucketUrl.replace(/\/$/, '')}/${key}`, {
        method,
        body,
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      })
      .catch(() => {
        throw new ApiError('service_unavailable', 'File storage is unreachable', {
          retryAfterSeconds: 5,
        });
      });
    const content = Buffer.from(await response.arrayBuffer());
    if (response.ok) return content;
    if (response.status === 404 && method !== 'PUT') return null;
    throw Object.assign(new Error(`${method} ${key} responded with status ${response.status}`), {
      code: `S3_STATUS_${response.status}`,
    });
  }

  return {
    writeFile: async (key, content) => void (await sendRequest('PUT', key, content)),
    readFile: key => sendRequest('GET', key),
    deleteFile: async key => void (await sendRequest('DELETE', key)),
  };
}
