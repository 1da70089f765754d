import { createFakeBackupStore } from '@test/fakes/createFakeBackupStore';
import { createDriveBackupStore } from '@/adapters/drive/createDriveBackupStore';
import { BackupError } from '@/domain/backup/BackupError';
import { createIndices } from '@/domain/collections';
import { DriveApiError } from './DriveApiError';
import { startDriveServer, TEST_ACCESS_TOKEN } from './startDriveServer';

const LARGE_TEXT = 'x'.repeat(6_000_000);
const SHORT_TIMEOUT_MS = 1000;

let server;

// On Node.js, axios would send a loopback request to the proxy of the environment.
process.env.no_proxy = '*';

beforeEach(async () => {
  jest.useRealTimers();
  server = await startDriveServer();
});

afterEach(() => server.stopServer());

function createAdapter({ accessToken = TEST_ACCESS_TOKEN, timeoutMs = 15_000 } = {}) {
  const tokenSource = {
    getAccessToken: async () => accessToken,
    refreshAccessToken: jest.fn(async () => TEST_ACCESS_TOKEN),
  };
  return {
    tokenSource,
    store: createDriveBackupStore({ apiUrl: server.url, tokenSource, timeoutMs }),
  };
}

function setServerFault(fault) {
  server.behavior.getFault = () => fault;
}

const CONTRACT_SUBJECTS = {
  'the in-memory fake'() {
    const store = createFakeBackupStore();
    return { store, injectFailure: (reason) => (store.behavior.errorReason = reason) };
  },
  'the Drive adapter'() {
    const faults = { offline: 'disconnect', refused: new DriveApiError(429, 'rateLimitExceeded') };
    return {
      store: createAdapter().store,
      injectFailure: (reason) => setServerFault(faults[reason]),
    };
  },
};

describe.each(Object.entries(CONTRACT_SUBJECTS))('the contract on %s', (_, createSubject) => {
  it('lists no files at first', async () => {
    expect(await createSubject().store.list()).toEqual([]);
  });

  it('lists a stored file with its name, creation time and size', async () => {
    const { store } = createSubject();

    const file = await store.put('a.json', '{"a":1}');

    expect(file).toMatchObject({ name: 'a.json', byteCount: 7, createdAt: expect.any(Date) });
    expect(await store.list()).toEqual([file]);
  });

  it('lists all of many files, newest first', async () => {
    const { store } = createSubject();
    const names = createIndices(8).map((index) => `${index}.json`);
    for (const name of names) await store.put(name, '{}');

    expect((await store.list()).map(({ name }) => name)).toEqual(names.reverse());
  });

  it.each([
    ['JSON with outer white space', ' {"a": 1}\r\n'],
    ['truncated JSON', '{"a":'],
    ['multipart boundaries', '\r\n--boundary-0\r\n--boundary-1--'],
    ['6 MB', LARGE_TEXT],
  ])('returns %s unchanged', async (_, text) => {
    const { store } = createSubject();
    const { id } = await store.put('a.json', text);

    expect(await store.get(id)).toBe(text);
  });

  it('reports the bytes that it uploads and downloads', async () => {
    const { store } = createSubject();
    const [onUpload, onDownload] = [jest.fn(), jest.fn()];

    const { id } = await store.put('a.json', LARGE_TEXT, onUpload);
    await store.get(id, onDownload);

    expect(onUpload).toHaveBeenLastCalledWith(LARGE_TEXT.length);
    expect(onDownload).toHaveBeenLastCalledWith(LARGE_TEXT.length);
  });

  it('removes only the file with the given id, although names repeat', async () => {
    const { store } = createSubject();
    const first = await store.put('a.json', '{}');
    const second = await store.put('a.json', '{}');

    await store.remove(first.id);

    expect(await store.list()).toEqual([second]);
  });

  it.each(['get', 'remove'])('rejects %s of an unknown id with notFound', async (method) => {
    await expect(createSubject().store[method]('x')).rejects.toMatchObject({ reason: 'notFound' });
  });

  it.each(['offline', 'refused'])('rejects every method with %s', async (reason) => {
    const { store, injectFailure } = createSubject();
    const { id } = await store.put('a.json', '{}');

    injectFailure(reason);

    await expect(store.list()).rejects.toMatchObject({ reason });
    await expect(store.put('b.json', '{}')).rejects.toMatchObject({ reason });
    await expect(store.get(id)).rejects.toMatchObject({ reason });
    await expect(store.remove(id)).rejects.toMatchObject({ reason });
  });
});

describe('the Drive adapter', () => {
  it.each([
    [5_000_000, ['POST multipart']],
    [5_000_001, ['POST resumable', 'PUT resumable']],
  ])('uploads %d bytes with %j', async (byteCount, expectedRequests) => {
    await createAdapter().store.put('a.json', 'x'.repeat(byteCount));

    expect(
      server.requests.map(({ method, url }) => `${method} ${url.searchParams.get('uploadType')}`),
    ).toEqual(expectedRequests);
  });

  it('refreshes the token once after a 401, and succeeds', async () => {
    const { store, tokenSource } = createAdapter({ accessToken: 'expired' });

    await expect(store.put('a.json', '{}')).resolves.toMatchObject({ name: 'a.json' });
    expect(tokenSource.refreshAccessToken).toHaveBeenCalledTimes(1);
  });

  it('requires a sign-in after a second 401', async () => {
    const { store, tokenSource } = createAdapter({ accessToken: 'expired' });
    tokenSource.refreshAccessToken.mockResolvedValue('revoked');

    await expect(store.list()).rejects.toMatchObject({ reason: 'signInRequired' });
    expect(server.requests).toHaveLength(2);
  });

  it('requires no sign-in when the refresh fails for lack of a connection', async () => {
    const { store, tokenSource } = createAdapter({ accessToken: 'expired' });
    tokenSource.refreshAccessToken.mockRejectedValue(new BackupError('offline', 'Timeout'));

    await expect(store.list()).rejects.toMatchObject({ reason: 'offline' });
  });

  it.each([
    [403, 'userRateLimitExceeded', 'refused'],
    [429, 'rateLimitExceeded', 'refused'],
    [403, 'storageQuotaExceeded', 'driveFull'],
    [403, 'insufficientPermissions', 'permissionMissing'],
    [404, 'notFound', 'unavailable'],
    [500, 'backendError', 'unavailable'],
  ])('maps an upload’s %d %s to %s after one request', async (status, driveReason, reason) => {
    setServerFault(new DriveApiError(status, driveReason));

    await expect(createAdapter().store.put('a.json', '{}')).rejects.toMatchObject({ reason });
    expect(server.requests).toHaveLength(1);
  });

  it.each([
    ['an HTML error page', 502, '<html>Bad Gateway</html>'],
    ['a success without metadata', 200, '{}'],
    [
      'a different size',
      200,
      '{"id":"a","name":"a","createdTime":"2027-01-22T17:00:00Z","size":"1"}',
    ],
  ])('does not confirm an upload on %s', async (_, status, body) => {
    setServerFault({ status, body });

    await expect(createAdapter().store.put('a.json', '{}')).rejects.toMatchObject({
      reason: 'unavailable',
    });
  });

  it('times out when nothing is transferred', async () => {
    setServerFault('stall');

    await expect(createAdapter({ timeoutMs: 100 }).store.list()).rejects.toMatchObject({
      reason: 'offline',
    });
  });

  it('finishes a transfer that exceeds the timeout while making progress', async () => {
    const text = 'x'.repeat(30);
    const { id } = await createAdapter().store.put('a.json', text);
    server.behavior.characterIntervalMs = (1.5 * SHORT_TIMEOUT_MS) / text.length;

    expect(await createAdapter({ timeoutMs: SHORT_TIMEOUT_MS }).store.get(id)).toBe(text);
  });
});
