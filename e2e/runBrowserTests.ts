import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runCommand } from '../dev/runCommand';
import { withDevServer } from './withDevServer';

const TEST_DIRECTORY = path.join(__dirname, 'tests');

async function runTests(files: string[], port: string): Promise<void> {
  const runner = spawn(
    process.execPath,
    ['--import', 'tsx', '--test', '--test-concurrency=1', '--test-reporter=spec', ...files],
    { stdio: 'inherit', env: { ...process.env, PORT: port } },
  );
  const [exitCode] = await once(runner, 'exit');
  if (exitCode !== 0) throw new Error(`The test runner exited with ${exitCode}`);
}

runCommand(async () => {
  const { values, positionals: filters } = parseArgs({
    options: { port: { type: 'string' } },
    allowPositionals: true,
  });
  const files = readdirSync(TEST_DIRECTORY)
    .filter((file) => file.endsWith('.test.ts'))
    .filter((file) => filters.length === 0 || filters.some((filter) => file.includes(filter)))
    .map((file) => path.join(TEST_DIRECTORY, file));
  if (files.length === 0) throw new Error(`No test file matches ${filters.join(', ')}`);

  if (values.port) await runTests(files, values.port);
  else await withDevServer((origin) => runTests(files, new URL(origin).port));
});
