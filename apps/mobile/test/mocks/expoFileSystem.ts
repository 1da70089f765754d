// An in-memory expo-file-system that fails where the native module does.
//
//   jest.mock('expo-file-system', () => require('@test/mocks/expoFileSystem'));
//   beforeEach(resetFileSystem);
import http from 'node:http';
import { posix } from 'node:path';

type PathSegment = string | File | Directory;
type RelocationOptions = { overwrite?: boolean };
type CreateOptions = RelocationOptions & { intermediates?: boolean; idempotent?: boolean };
type DownloadOptions = {
  headers?: Record<string, string>;
  idempotent?: boolean;
  signal?: AbortSignal;
};

const URI_SCHEME = 'file://';

/** The content of each file by absolute path. A directory has the value null. */
let entries = new Map<string, Buffer | null>();
let containerPath = '';

/** Leaves an empty document directory and an empty cache directory. */
export function resetFileSystem() {
  containerPath = '/container';
  entries = new Map(['', '/document', '/cache'].map((path) => [containerPath + path, null]));
}

/** Moves the document and cache directories with their files, as an iOS app update does. */
export function moveAppContainer() {
  const movedPath = `${containerPath}-moved`;
  entries = new Map(
    [...entries].map(([path, content]) => [path.replace(containerPath, movedPath), content]),
  );
  containerPath = movedPath;
}

resetFileSystem();

function setEntry(path: string, content: Buffer | null, { intermediates }: CreateOptions = {}) {
  const parentPath = posix.dirname(path);
  if (!path.startsWith(`${containerPath}/`)) throw new Error(`Missing permission for "${path}"`);
  if (intermediates && !entries.has(parentPath)) setEntry(parentPath, null, { intermediates });
  if (entries.get(parentPath) !== null) throw new Error(`Directory "${parentPath}" does not exist`);
  entries.set(path, content);
}

function assertAbsent(path: string) {
  if (entries.has(path)) throw new Error(`Path "${path}" already exists`);
}

class Entry {
  path: string;

  constructor(...segments: PathSegment[]) {
    const uris = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri));
    if (!uris[0]?.startsWith(URI_SCHEME)) throw new Error(`"${uris[0]}" is not a file URI`);
    this.path = posix.resolve(uris.join('/').slice(URI_SCHEME.length));
  }

  get name() {
    return posix.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(URI_SCHEME + posix.dirname(this.path));
  }

  delete() {
    if (!entries.delete(this.path)) throw new Error(`Path "${this.path}" does not exist`);
    for (const path of entries.keys()) if (path.startsWith(`${this.path}/`)) entries.delete(path);
  }
}

export class Directory extends Entry {
  get uri() {
    return `${URI_SCHEME}${this.path}/`;
  }

  get exists() {
    return entries.get(this.path) === null;
  }

  create(options: CreateOptions = {}) {
    if (!options.idempotent && !options.overwrite) assertAbsent(this.path);
    setEntry(this.path, null, options);
  }

  list() {
    if (!this.exists) throw new Error(`Directory "${this.path}" does not exist`);
    return [...entries]
      .filter(([path]) => posix.dirname(path) === this.path)
      .map(([path, content]) => new (content ? File : Directory)(URI_SCHEME + path));
  }
}

export class File extends Entry {
  /** Needs real timers. As on Android, an interrupted download leaves a partial file. */
  static async downloadFileAsync(
    url: string,
    destination: File | Directory,
    { headers, idempotent, signal }: DownloadOptions = {},
  ) {
    const request = http.get(url, { headers, agent: false });
    signal?.addEventListener('abort', () => request.destroy(new Error('Download was aborted')));
    const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
      request.on('response', resolve).on('error', reject);
    });
    try {
      const { statusCode = 0 } = response;
      if (statusCode >= 300) throw new Error(`Response has status ${statusCode}`);
      const file = resolveDestination(destination, posix.basename(request.path));
      if (!idempotent) assertAbsent(file.path);
      await file.write('');
      for await (const chunk of response) await file.write(chunk, { append: true });
      return file;
    } finally {
      request.destroy();
    }
  }

  get uri() {
    return URI_SCHEME + this.path;
  }

  get extension() {
    return posix.extname(this.path);
  }

  get exists() {
    return Boolean(entries.get(this.path));
  }

  get size() {
    return entries.get(this.path)?.length ?? 0;
  }

  create(options: CreateOptions = {}) {
    if (!options.overwrite) assertAbsent(this.path);
    setEntry(this.path, Buffer.alloc(0), options);
  }

  async text() {
    return readContent(this).toString('utf8');
  }

  async base64() {
    return readContent(this).toString('base64');
  }

  async bytes() {
    return new Uint8Array(readContent(this));
  }

  async write(
    content: string | Uint8Array,
    { encoding, append }: { encoding?: 'utf8' | 'base64'; append?: boolean } = {},
  ) {
    // The yield exposes a caller that does not await the write.
    await Promise.resolve();
    const bytes = typeof content === 'string' ? Buffer.from(content, encoding) : content;
    const parts = append && this.exists ? [readContent(this), bytes] : [bytes];
    setEntry(this.path, Buffer.concat(parts));
  }

  async copy(destination: File | Directory, { overwrite }: RelocationOptions = {}) {
    const file = resolveDestination(destination, this.name);
    if (!overwrite) assertAbsent(file.path);
    await file.write(readContent(this));
  }

  async move(destination: File | Directory, options?: RelocationOptions) {
    await this.copy(destination, options);
    this.delete();
    this.path = resolveDestination(destination, this.name).path;
  }
}

function readContent({ path }: File): Buffer {
  const content = entries.get(path);
  if (!content) throw new Error(`File "${path}" does not exist`);
  return content;
}

function resolveDestination(destination: File | Directory, fileName: string): File {
  return destination instanceof File ? new File(destination) : new File(destination, fileName);
}

export const Paths = {
  get document() {
    return new Directory(`${URI_SCHEME}${containerPath}/document`);
  },
  get cache() {
    return new Directory(`${URI_SCHEME}${containerPath}/cache`);
  },
};
