import { spawn } from 'node:child_process';

import { z } from 'zod';

import { createManifest } from './library/createManifest';
import { runCommand } from './runCommand';
import { prepareSampleLibrary } from './samples/prepareSampleLibrary';
import { readCachedPixels } from './server/imageCache';
import { startMediaServer } from './server/startMediaServer';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(1).max(65_535).default(8081),
  LIBRARY_DIRECTORY: z.string().min(1).optional(),
  LIBRARY_SIZE: z.coerce.number().int().nonnegative().optional(),
});

function startMetro(port: number, mediaOrigin: string): void {
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--localhost', '--port', String(port)],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Keeps the CLI from downloading the React Native DevTools desktop app.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_MEDIA_ORIGIN: mediaOrigin,
      },
    },
  );
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => metro.kill());
}

runCommand(async () => {
  const { PORT, LIBRARY_DIRECTORY, LIBRARY_SIZE } = environmentSchema.parse(process.env);
  const directory = LIBRARY_DIRECTORY ?? (await prepareSampleLibrary());
  const manifest = await createManifest(directory, LIBRARY_SIZE);
  const appOrigin = `http://localhost:${PORT}`;
  startMetro(PORT, await startMediaServer(manifest, appOrigin));
  console.log(`Serving ${LIBRARY_SIZE ?? manifest.entries.length} assets. Open ${appOrigin}`);
  // Decodes the samples while Metro starts, so that analysis does not wait for them one by one.
  if (!LIBRARY_DIRECTORY) await Promise.all(manifest.entries.map(readCachedPixels));
});
