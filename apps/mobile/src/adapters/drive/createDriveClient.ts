import axios, { type AxiosProgressEvent } from 'axios';
import { BackupError } from '@/domain/backup/BackupError';
import type { TransferListener } from '@/services/BackupStore';
import { getErrorReason } from './driveResponses';
import type { TokenSource } from './TokenSource';

export type DriveClientOptions = {
  apiUrl: string;
  tokenSource: TokenSource;
  /** The longest time without upload or download progress. */
  timeoutMs: number;
};

type DriveRequest = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  params?: Record<string, string | number | undefined>;
  headers?: Record<string, string>;
  data?: string;
  onUpload?: TransferListener;
  onDownload?: TransferListener;
};

/** Returns a function that sends an authorized request and rejects with a `BackupError`. */
export function createDriveClient({ apiUrl, tokenSource, timeoutMs }: DriveClientOptions) {
  const httpClient = axios.create({
    baseURL: apiUrl,
    responseType: 'text',
    // The default transform parses a JSON string, which for a backup takes seconds.
    transformRequest: [],
    validateStatus: () => true,
  });

  // The `timeout` option of axios is not used: on Android it limits the whole transfer.
  async function sendOnce({ onUpload, onDownload, ...config }: DriveRequest, accessToken: string) {
    const abortController = new AbortController();
    const startTimeout = () => setTimeout(() => abortController.abort(), timeoutMs);
    let timeoutId = startTimeout();
    let isSettled = false;

    function handleProgress({ loaded }: AxiosProgressEvent, listener?: TransferListener) {
      // axios throttles progress events, so one can arrive after the response.
      if (isSettled) return;
      clearTimeout(timeoutId);
      timeoutId = startTimeout();
      listener?.(loaded);
    }

    try {
      return await httpClient.request<string>({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
        signal: abortController.signal,
        onUploadProgress: (event) => handleProgress(event, onUpload),
        onDownloadProgress: (event) => handleProgress(event, onDownload),
      });
    } catch (error) {
      throw new BackupError('offline', String(error));
    } finally {
      isSettled = true;
      clearTimeout(timeoutId);
    }
  }

  return async function sendRequest(request: DriveRequest) {
    let response = await sendOnce(request, await tokenSource.getAccessToken());
    if (response.status === 401)
      response = await sendOnce(request, await tokenSource.refreshAccessToken());

    const { status, data } = response;
    if (status >= 300)
      throw new BackupError(getErrorReason(status, data), `Drive answered ${status}: ${data}`);
    return response;
  };
}
