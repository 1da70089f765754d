import { randomUUID } from 'node:crypto';
import { assertValidRequest, DriveApiError } from './DriveApiError';
import {
  parseMetadata,
  parseMultipartUpload,
  parseQuery,
  type DriveRequest,
} from './requestParsing';

export type DriveResponse = { status: number; headers?: Record<string, string>; body?: string };

type DriveFile = { metadata: Record<string, string>; content: string };
type UploadSession = { name: string; fields?: string; declaredLength?: string | string[] };

/** Drive omits `size` and `createdTime` unless the `fields` parameter selects them. */
const DEFAULT_FIELDS = 'kind,id,name,mimeType';
/** Drive may return fewer files than `pageSize`. A short page makes clients follow page tokens. */
const MAX_FILES_PER_PAGE = 3;

export function createJsonResponse(value: unknown, status = 200): DriveResponse {
  const headers = { 'Content-Type': 'application/json; charset=UTF-8' };
  return { status, headers, body: JSON.stringify(value) };
}

function selectFields({ metadata }: DriveFile, fields = DEFAULT_FIELDS) {
  const names = fields.split(',');
  for (const name of names) assertValidRequest(name in metadata, `Invalid field selection ${name}`);
  return Object.fromEntries(names.map((name) => [name, metadata[name]]));
}

/** Returns the request handler for the `files` methods of Drive v3 that the app uses. */
export function createDriveApi(): (request: DriveRequest) => DriveResponse {
  const filesById = new Map<string, DriveFile>();
  const uploadSessionsById = new Map<string, UploadSession>();

  function createFile(name: string, content: string, fields?: string): DriveResponse {
    const id = randomUUID();
    const size = String(Buffer.byteLength(content));
    const createdTime = new Date().toISOString();
    const metadata = {
      kind: 'drive#file',
      mimeType: 'application/json',
      id,
      name,
      size,
      createdTime,
    };
    const response = createJsonResponse(selectFields({ metadata, content }, fields));
    filesById.set(id, { metadata, content });
    return response;
  }

  function startUpload(request: DriveRequest): DriveResponse {
    const { uploadType, fields } = parseQuery(request, ['uploadType', 'fields']);
    if (uploadType === 'multipart') {
      const { name, content } = parseMultipartUpload(request);
      return createFile(name, content, fields);
    }
    assertValidRequest(uploadType === 'resumable', 'Expected uploadType multipart or resumable');
    const { url, headers, body } = request;
    const uploadId = randomUUID();
    const name = parseMetadata(headers['content-type'], body);
    uploadSessionsById.set(uploadId, {
      name,
      fields,
      declaredLength: headers['x-upload-content-length'],
    });
    return { status: 200, headers: { Location: `${url.href}&upload_id=${uploadId}` } };
  }

  function finishUpload({ url, body }: DriveRequest): DriveResponse {
    const session = uploadSessionsById.get(url.searchParams.get('upload_id') ?? '');
    if (!session) throw new DriveApiError(404, 'notFound');
    const byteCount = Buffer.byteLength(body);
    assertValidRequest(
      Number(session.declaredLength ?? byteCount) === byteCount,
      `The body has ${byteCount} bytes, which differs from X-Upload-Content-Length`,
    );
    return createFile(session.name, body, session.fields);
  }

  function listFiles(request: DriveRequest): DriveResponse {
    const query = parseQuery(request, ['spaces', 'orderBy', 'pageSize', 'pageToken', 'fields']);
    const { orderBy = 'createdTime', fields = `nextPageToken,files(${DEFAULT_FIELDS})` } = query;
    const pageSize = Number(query.pageSize ?? 100);
    const [, tokenField, fileFields] = /^(nextPageToken,)?files\((.+)\)$/.exec(fields) ?? [];
    if (query.spaces !== 'appDataFolder') throw new DriveApiError(403, 'insufficientScopes');
    assertValidRequest(/^createdTime( desc)?$/.test(orderBy), `Invalid orderBy ${orderBy}`);
    assertValidRequest(pageSize >= 1 && pageSize <= 1000, `Invalid pageSize ${pageSize}`);
    assertValidRequest(fileFields, `Invalid field selection ${fields}`);

    const files = [...filesById.values()];
    if (orderBy.endsWith('desc')) files.reverse();
    const startIndex = Number(query.pageToken ?? 0);
    const endIndex = startIndex + Math.min(pageSize, MAX_FILES_PER_PAGE);
    return createJsonResponse({
      files: files.slice(startIndex, endIndex).map((file) => selectFields(file, fileFields)),
      nextPageToken: tokenField && endIndex < files.length ? String(endIndex) : undefined,
    });
  }

  function handleFileRequest(request: DriveRequest, id: string): DriveResponse {
    const file = filesById.get(id);
    if (!file) throw new DriveApiError(404, 'notFound');
    const { alt, fields } = parseQuery(request, ['alt', 'fields']);
    if (request.method === 'DELETE') {
      filesById.delete(id);
      return { status: 204 };
    }
    if (alt === 'media') return { status: 200, body: file.content };
    return createJsonResponse(selectFields(file, fields));
  }

  return function handleRequest(request) {
    const route = `${request.method} ${request.url.pathname}`;
    if (route === 'POST /upload/drive/v3/files') return startUpload(request);
    if (route === 'PUT /upload/drive/v3/files') return finishUpload(request);
    if (route === 'GET /drive/v3/files') return listFiles(request);
    const id = /^(?:GET|DELETE) \/drive\/v3\/files\/([^/]+)$/.exec(route)?.[1];
    assertValidRequest(id, `Unknown route ${route}`);
    return handleFileRequest(request, id);
  };
}
