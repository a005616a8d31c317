import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';

import { retry } from 'es-toolkit';

import { launchBrowser, openApp } from './browser';

const START_TIMEOUT_SECONDS = 600;

/** Runs `task` against a new dev server on a free port. */
export async function withDevServer<Result>(
  task: (origin: string) => Promise<Result>,
): Promise<Result> {
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, '../dev/startDev.ts')],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      // With CI set, Metro does not watch files, so an edit cannot reload a page mid-test.
      env: { ...process.env, PORT: String(port), CI: '1' },
    },
  );
  const exitController = new AbortController();
  server.on('exit', (exitCode) =>
    exitController.abort(new Error(`Dev server exited with ${exitCode}`)),
  );

  try {
    await retry(() => fetch(origin), {
      retries: START_TIMEOUT_SECONDS,
      delay: 1000,
      signal: exitController.signal,
    });
    await buildBundle(origin);
    return await task(origin);
  } finally {
    server.kill();
  }
}

/** Metro builds on the first page load, which would otherwise count against the first test. */
async function buildBundle(origin: string): Promise<void> {
  const browser = await launchBrowser();
  await openApp(browser, { origin }).finally(() => browser.close());
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
