import type { IncomingHttpHeaders } from 'node:http';
import { assertValidRequest, DriveApiError } from './DriveApiError';

export type DriveRequest = { method: string; url: URL; headers: IncomingHttpHeaders; body: string };

const MAX_MULTIPART_BYTE_COUNT = 5 * 1024 * 1024;

/** Returns the query parameters, and rejects any that is not in `allowedNames`. */
export function parseQuery<Name extends string>({ url }: DriveRequest, allowedNames: Name[]) {
  for (const name of url.searchParams.keys())
    assertValidRequest(allowedNames.includes(name as Name), `Unknown parameter "${name}"`);
  return Object.fromEntries(url.searchParams) as Partial<Record<Name, string>>;
}

/** Returns the file name. The scope `drive.appdata` allows only the parent `appDataFolder`. */
export function parseMetadata(contentType: string | undefined, body: string): string {
  assertValidRequest(
    contentType === 'application/json; charset=UTF-8',
    `Metadata has Content-Type "${String(contentType)}"`,
  );
  const { name = 'Untitled', parents } = JSON.parse(body) as { name?: string; parents?: string[] };
  if (parents?.join() !== 'appDataFolder') throw new DriveApiError(403, 'insufficientPermissions');
  return name;
}

function parsePart(part: string) {
  const [, contentType, body] = /^\r\nContent-Type: ([^\r]+)\r\n\r\n(.*)\r\n$/s.exec(part) ?? [];
  assertValidRequest(body !== undefined, 'Malformed multipart part');
  return { contentType, body };
}

/** Parses an RFC 2387 body of exactly two parts: the metadata, then the content. */
export function parseMultipartUpload({ headers, body }: DriveRequest) {
  const boundary = /^multipart\/related; boundary=(.+)$/.exec(headers['content-type'] ?? '')?.[1];
  assertValidRequest(boundary, 'Expected Content-Type multipart/related with a boundary');
  const [, metadataPart, contentPart, terminator, ...extraParts] = body.split(`--${boundary}`);
  assertValidRequest(
    metadataPart && contentPart && terminator?.trimEnd() === '--' && extraParts.length === 0,
    'Expected two parts and a closing boundary',
  );
  const metadata = parsePart(metadataPart);
  const content = parsePart(contentPart).body;
  assertValidRequest(
    Buffer.byteLength(content) <= MAX_MULTIPART_BYTE_COUNT,
    'A multipart upload is limited to 5 MB',
  );
  return { name: parseMetadata(metadata.contentType, metadata.body), content };
}
