import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { createDriveApi, createJsonResponse, type DriveResponse } from './createDriveApi';
import { DriveApiError } from './DriveApiError';
import type { DriveRequest } from './requestParsing';

/** The test login: the only access token that the server accepts. */
export const TEST_ACCESS_TOKEN = 'test-access-token';

const HOST = '127.0.0.1';

/** A replacement response, a closed connection, or no response at all. */
type Fault = DriveApiError | DriveResponse | 'disconnect' | 'stall';

type Behavior = {
  getFault: (request: DriveRequest) => Fault | undefined;
  /** When positive, a response body is sent one character at a time, at this interval. */
  characterIntervalMs: number;
};

/** Starts a Drive v3 server on a free loopback port. It keeps its files in memory. */
export async function startDriveServer() {
  const handleApiRequest = createDriveApi();
  const requests: DriveRequest[] = [];
  const behavior: Behavior = { getFault: () => undefined, characterIntervalMs: 0 };
  const server = createServer((incoming, outgoing) => void handleRequest(incoming, outgoing));
  await once(server.listen(0, HOST), 'listening');
  const url = `http://${HOST}:${(server.address() as AddressInfo).port}`;

  function getResult(request: DriveRequest): Fault {
    if (request.headers.authorization !== `Bearer ${TEST_ACCESS_TOKEN}`)
      return new DriveApiError(401, 'authError');
    try {
      return behavior.getFault(request) ?? handleApiRequest(request);
    } catch (error) {
      return error instanceof DriveApiError ? error : new DriveApiError(400, 'parseError');
    }
  }

  async function sendResponse(
    outgoing: ServerResponse,
    { status, headers, body = '' }: DriveResponse,
  ) {
    const { characterIntervalMs } = behavior;
    outgoing.writeHead(status, headers);
    for (const chunk of characterIntervalMs > 0 ? body : [body]) {
      await setTimeout(characterIntervalMs);
      outgoing.write(chunk);
    }
    outgoing.end();
  }

  async function handleRequest(incoming: IncomingMessage, outgoing: ServerResponse) {
    const { method = '', headers } = incoming;
    const request = {
      method,
      headers,
      url: new URL(incoming.url ?? '', url),
      body: await text(incoming),
    };
    requests.push(request);

    const result = getResult(request);
    if (result === 'disconnect') outgoing.destroy();
    else if (result instanceof DriveApiError)
      await sendResponse(outgoing, createJsonResponse(result, result.status));
    else if (result !== 'stall') await sendResponse(outgoing, result);
  }

  async function stopServer() {
    server.closeAllConnections();
    await once(server.close(), 'close');
  }

  return { url, requests, behavior, stopServer };
}
