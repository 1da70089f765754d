import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile');

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts Metro on a free loopback port and resolves when it accepts requests. */
export async function startPreviewServer() {
  const port = await findFreePort();
  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--localhost', '--port', String(port)],
    {
      cwd: APP_DIRECTORY,
      // EXPO_UNSTABLE_HEADLESS disables the React Native DevTools download; EXPO_OFFLINE does not.
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  await new Promise<void>((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => line.includes('Waiting on') && resolve());
    server.on('exit', (exitCode) =>
      reject(new Error(`expo start --port ${port} exited with code ${String(exitCode)}`)),
    );
  });
  return { url: `http://localhost:${port}`, stopServer: () => server.kill() };
}
