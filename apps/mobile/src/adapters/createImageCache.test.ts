import { resetFileSystem } from '@test/mocks/expoFileSystem';
import { File, Paths } from 'expo-file-system';
import { once } from 'node:events';
import http from 'node:http';
import { createImageCache } from './createImageCache';

jest.mock('expo-file-system', () => require('@test/mocks/expoFileSystem'));

const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';
const PNG_BYTES = Buffer.from(PNG_BASE64, 'base64');
const PARTIAL_BYTES = PNG_BYTES.subarray(0, 40);

const FAILED_RESPONSES = {
  'status 404': (_, response) => response.writeHead(404).end('Not found'),
  'an HTML page with status 200': (_, response) => response.end('<html>Sign in to Wi-Fi</html>'),
  'an empty body': (_, response) => response.end(),
  'a truncated body': (_, response) => response.end(PARTIAL_BYTES),
  'an interrupted connection': (_, response) =>
    response.write(PARTIAL_BYTES, () => response.destroy()),
};

const handleRequest = jest.fn();
const server = http.createServer(handleRequest);

const getUrl = (path = 'squat/frame-1.png') => `http://127.0.0.1:${server.address().port}/${path}`;
const listCachedFiles = () => Paths.cache.list().flatMap((directory) => directory.list());

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(() => {
  // Node.js streams need the real task queues.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  resetFileSystem();
  handleRequest.mockReset().mockImplementation((_, response) => response.end(PNG_BYTES));
});

it('resolves to a local file with the downloaded bytes', async () => {
  const uri = await createImageCache().loadImage(getUrl());

  expect(await new File(uri).base64()).toBe(PNG_BASE64);
});

it('serves the cached copy after a restart without a request', async () => {
  const expectedUri = await createImageCache().loadImage(getUrl());

  expect(await createImageCache().loadImage(getUrl())).toBe(expectedUri);
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

it('shares one request between concurrent loads', async () => {
  const { loadImage } = createImageCache();

  await Promise.all([loadImage(getUrl()), loadImage(getUrl())]);

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

it('stores URLs with the same base name in separate files', async () => {
  const { loadImage } = createImageCache();

  await loadImage(getUrl('squat/frame-1.png'));
  await loadImage(getUrl('deadlift/frame-1.png'));

  expect(listCachedFiles()).toHaveLength(2);
});

it.each(Object.entries(FAILED_RESPONSES))('caches nothing after %s', async (_, sendResponse) => {
  handleRequest.mockImplementation(sendResponse);

  await expect(createImageCache().loadImage(getUrl())).rejects.toHaveProperty('message');

  expect(handleRequest).toHaveBeenCalledTimes(1);
  expect(listCachedFiles()).toEqual([]);
});

it('downloads again after a failure', async () => {
  const { loadImage } = createImageCache();
  handleRequest.mockImplementationOnce(FAILED_RESPONSES['a truncated body']);
  await expect(loadImage(getUrl())).rejects.toThrow(/not a complete PNG/);

  expect(await new File(await loadImage(getUrl())).base64()).toBe(PNG_BASE64);
});

it('aborts a download after a timeout of 15 s', async () => {
  handleRequest.mockImplementation(() => jest.advanceTimersByTime(15_000));

  await expect(createImageCache().loadImage(getUrl())).rejects.toThrow(/aborted/);
});
