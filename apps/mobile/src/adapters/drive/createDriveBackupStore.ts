import { BackupError, hasErrorReason } from '@/domain/backup/BackupError';
import type { BackupStore, StoredBackup, TransferListener } from '@/services/BackupStore';
import { createDriveClient, type DriveClientOptions } from './createDriveClient';
import { FILE_FIELDS, fileListSchema, fileSchema, parseBody } from './driveResponses';

const FILES_PATH = '/drive/v3/files';
const UPLOAD_PATH = '/upload/drive/v3/files';
const APP_DATA_FOLDER = 'appDataFolder';
const MAX_MULTIPART_BYTE_COUNT = 5_000_000;
const LIST_PAGE_SIZE = 100;
const METADATA_TYPE = 'application/json; charset=UTF-8';
const CONTENT_TYPE = 'application/json';

const getFilePath = (id: string) => `${FILES_PATH}/${encodeURIComponent(id)}`;

/** Returns a multipart boundary that does not occur in `text`. */
function createBoundary(text: string): string {
  let suffix = 0;
  while (text.includes(`boundary-${suffix}`)) suffix++;
  return `boundary-${suffix}`;
}

/** Creates the `BackupStore` on the app data folder of the Google Drive v3 REST API. */
export function createDriveBackupStore(options: DriveClientOptions): BackupStore {
  const sendRequest = createDriveClient(options);

  function uploadMultipart(metadata: string, text: string, onUpload?: TransferListener) {
    const boundary = createBoundary(text);
    const formatPart = (type: string, body: string) =>
      `--${boundary}\r\nContent-Type: ${type}\r\n\r\n${body}\r\n`;
    return sendRequest({
      method: 'POST',
      url: UPLOAD_PATH,
      params: { uploadType: 'multipart', fields: FILE_FIELDS },
      headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
      data: `${formatPart(METADATA_TYPE, metadata)}${formatPart(CONTENT_TYPE, text)}--${boundary}--`,
      onUpload,
    });
  }

  async function uploadResumable(metadata: string, text: string, onUpload?: TransferListener) {
    const response = await sendRequest({
      method: 'POST',
      url: UPLOAD_PATH,
      params: { uploadType: 'resumable', fields: FILE_FIELDS },
      headers: {
        'Content-Type': METADATA_TYPE,
        'X-Upload-Content-Type': CONTENT_TYPE,
        'X-Upload-Content-Length': String(text.length),
      },
      data: metadata,
    });
    const sessionUrl: unknown = response.headers.location;
    if (typeof sessionUrl !== 'string')
      throw new BackupError('unavailable', 'Resumable upload response has no Location header');
    return sendRequest({
      method: 'PUT',
      url: sessionUrl,
      headers: { 'Content-Type': CONTENT_TYPE },
      data: text,
      onUpload,
    });
  }

  return {
    async list() {
      const files: StoredBackup[] = [];
      let pageToken: string | undefined;
      do {
        const { data } = await sendRequest({
          method: 'GET',
          url: FILES_PATH,
          params: {
            spaces: APP_DATA_FOLDER,
            orderBy: 'createdTime desc',
            pageSize: LIST_PAGE_SIZE,
            fields: `nextPageToken,files(${FILE_FIELDS})`,
            pageToken,
          },
        });
        const page = parseBody(fileListSchema, data);
        files.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return files;
    },

    async put(name, text, onProgress) {
      const metadata = JSON.stringify({ name, parents: [APP_DATA_FOLDER] });
      const uploadFile = text.length > MAX_MULTIPART_BYTE_COUNT ? uploadResumable : uploadMultipart;
      const { data } = await uploadFile(metadata, text, onProgress).catch((error: unknown) => {
        // For an upload, a 404 means that its session expired, not that a backup is missing.
        throw hasErrorReason(error, 'notFound')
          ? new BackupError('unavailable', String(error))
          : error;
      });
      const file = parseBody(fileSchema, data);
      if (file.byteCount !== text.length)
        throw new BackupError(
          'unavailable',
          `Drive stored ${file.byteCount} of ${text.length} bytes`,
        );
      return file;
    },

    async get(id, onDownload) {
      const params = { alt: 'media' };
      const { data } = await sendRequest({
        method: 'GET',
        url: getFilePath(id),
        params,
        onDownload,
      });
      return data;
    },

    async remove(id) {
      await sendRequest({ method: 'DELETE', url: getFilePath(id) });
    },
  };
}
