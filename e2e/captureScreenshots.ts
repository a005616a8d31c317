import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { Semaphore } from 'async-mutex';
import type { Browser } from 'playwright-core';
import { z } from 'zod';

import { createTranslator } from '@/i18n/translator';

import { runCommand } from '../dev/runCommand';
import { launchBrowser, openApp, waitForImages, type AppOptions } from './browser';
import type { Scene } from './Scene';
import { withDevServer } from './withDevServer';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

interface CaptureOptions extends Required<Pick<AppOptions, 'locale' | 'width' | 'origin'>> {
  colorSchemes: readonly ('light' | 'dark')[];
  outputDirectory: string;
}

const THEME_CHANGE_DELAY_MS = 500;

const optionsSchema = z.object({
  scheme: z.array(z.enum(['light', 'dark'])).default(['light', 'dark']),
  locale: z.array(z.enum(['en', 'zh'])).default(['en', 'zh']),
  width: z.array(z.coerce.number().int().positive()).default([320, 430]),
  jobs: z.coerce
    .number()
    .int()
    .positive()
    .default(Math.ceil(availableParallelism() / 2)),
  port: z.coerce.number().int().optional(),
  output: z.string().default(path.join(__dirname, '../screenshots')),
});

/** Names are prefixed with their file's, as in `viewer-info`. */
async function loadScenes(): Promise<Scene[]> {
  const allScenes: Scene[] = [];
  for (const file of readdirSync(SCENE_DIRECTORY).filter((name) => name.endsWith('.ts'))) {
    const { scenes }: { scenes: Scene[] } = await import(
      pathToFileURL(path.join(SCENE_DIRECTORY, file)).href
    );
    const prefix = path.basename(file, '.ts');
    allScenes.push(...scenes.map((scene) => ({ ...scene, name: `${prefix}-${scene.name}` })));
  }
  return allScenes;
}

/** A scene that fails is still captured, as it stands, and sets the exit code. */
async function captureScene(
  browser: Browser,
  scene: Scene,
  options: CaptureOptions,
): Promise<void> {
  const { colorSchemes, locale, width, outputDirectory } = options;
  const { page, warnings, close } = await openApp(browser, {
    ...scene,
    ...options,
    colorScheme: colorSchemes[0],
  });
  try {
    await scene.prepare(page, createTranslator(locale));
    await waitForImages(page);
  } catch (error) {
    console.error(`Scene ${scene.name} (${locale}, ${width}) failed: ${error}`);
    process.exitCode = 1;
  }
  for (const [index, colorScheme] of colorSchemes.entries()) {
    if (index > 0) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(THEME_CHANGE_DELAY_MS);
    }
    const outputPath = path.join(
      outputDirectory,
      `${scene.name}.${colorScheme}.${locale}.${width}.png`,
    );
    await page.screenshot({ path: outputPath });
    console.log(outputPath);
  }
  for (const warning of new Set(warnings)) {
    console.error(`Scene ${scene.name} (${locale}, ${width}) logged: ${warning}`);
  }
  await close();
}

runCommand(async () => {
  const { values, positionals: filters } = parseArgs({
    options: {
      scheme: { type: 'string', multiple: true },
      locale: { type: 'string', multiple: true },
      width: { type: 'string', multiple: true },
      jobs: { type: 'string' },
      port: { type: 'string' },
      output: { type: 'string' },
    },
    allowPositionals: true,
  });
  const options = optionsSchema.parse(values);
  const variants = options.locale.flatMap((locale) =>
    options.width.map((width) => ({ locale, width })),
  );
  const scenes = (await loadScenes()).filter(
    ({ name }) => filters.length === 0 || filters.some((filter) => name.includes(filter)),
  );
  if (scenes.length === 0) throw new Error(`No scene name matches ${filters.join(', ')}`);

  async function captureScenes(origin: string): Promise<void> {
    const browser = await launchBrowser();
    const semaphore = new Semaphore(options.jobs);
    const sharedOptions = { origin, colorSchemes: options.scheme, outputDirectory: options.output };
    await Promise.all(
      scenes.flatMap((scene) =>
        variants.map((variant) =>
          semaphore.runExclusive(() =>
            captureScene(browser, scene, { ...variant, ...sharedOptions }),
          ),
        ),
      ),
    );
    await browser.close();
  }

  await (options.port
    ? captureScenes(`http://localhost:${options.port}`)
    : withDevServer(captureScenes));
});
