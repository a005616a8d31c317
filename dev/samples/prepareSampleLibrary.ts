import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { sub } from 'date-fns/sub';
import { clamp, groupBy } from 'es-toolkit';

import { getDay } from '@/domain/day';

import { CACHE_DIRECTORY, getCacheKey } from '../cache';
import { LIBRARY_FILE_NAME, type AssetOverrides, type LibraryFile } from '../library/libraryFile';
import { createRandom } from '../library/seededRandom';
import { planSamples, type PlannedSample } from './planSamples';
import { renderSample, type RenderedSample } from './renderSample';
import { SAMPLE_DAYS, type SampleDay } from './sampleDays';
import { HOME_PLACE, SAMPLE_PLACES } from './samplePlaces';

const SAMPLE_DIRECTORY = path.join(CACHE_DIRECTORY, 'samples');
const MINUTE_MS = 60_000;
/** The files are small; these factors give them a phone camera's dimensions and sizes. */
const DIMENSION_FACTOR = 3;
const FILE_SIZE_FACTOR = 14;

interface Sample extends PlannedSample {
  file: string;
  day: SampleDay;
}

/** Renders the files when their recipes change, dates them once a day, and returns the directory. */
export async function prepareSampleLibrary(): Promise<string> {
  const samples = SAMPLE_DAYS.flatMap((day) =>
    planSamples(day).map((sample) => ({ ...sample, day })),
  ).map((sample, index): Sample => ({
    ...sample,
    file: `IMG_${2001 + index}.${sample.overrides.isScreenshot ? 'PNG' : 'JPG'}`,
  }));
  const rendererSource = await readFile(path.join(__dirname, 'renderSample.ts'), 'utf8');
  const renderInputs = [rendererSource, samples.map(({ recipe }) => recipe)];
  const rendered = await getCachedValue('rendered', renderInputs, () => renderSamples(samples));
  const libraryFile = await getCachedValue('dated', [samples, getDay(Date.now())], async () =>
    describeSamples(samples, rendered),
  );
  await writeFile(path.join(SAMPLE_DIRECTORY, LIBRARY_FILE_NAME), JSON.stringify(libraryFile));
  return SAMPLE_DIRECTORY;
}

async function getCachedValue<Value>(
  name: string,
  inputs: unknown,
  computeValue: () => Promise<Value>,
): Promise<Value> {
  const cachePath = path.join(SAMPLE_DIRECTORY, `.${name}-${getCacheKey(inputs)}.json`);
  if (!existsSync(cachePath)) await writeFile(cachePath, JSON.stringify(await computeValue()));
  return JSON.parse(await readFile(cachePath, 'utf8'));
}

async function renderSamples(samples: Sample[]): Promise<RenderedSample[]> {
  console.log(`Rendering ${samples.length} sample files`);
  await rm(SAMPLE_DIRECTORY, { recursive: true, force: true });
  await mkdir(SAMPLE_DIRECTORY, { recursive: true });
  return Promise.all(
    samples.map(({ recipe, file }) => renderSample(recipe, path.join(SAMPLE_DIRECTORY, file))),
  );
}

function describeSamples(samples: Sample[], rendered: RenderedSample[]): LibraryFile {
  const random = createRandom(1);
  let time = 0;
  let location = { lat: 0, lon: 0 };

  const assets = samples.map(({ file, day, delay, overrides, isCopy }, index): AssetOverrides => {
    const { width, height, byteCount, textBlocks } = rendered[index] as RenderedSample;
    const place = day.place ? SAMPLE_PLACES[day.place] : HOME_PLACE;
    const isToday = day.age.every((count) => count === 0);
    if (day !== samples[index - 1]?.day) time = getStartTime(day);
    time += delay ? delay * 1000 : random.getInteger(12, 40) * MINUTE_MS * (isToday ? 0.25 : 1);
    if (!delay) {
      location = {
        lat: place.lat + random.getInteger(-2, 2) * 0.007,
        lon: place.lon + random.getInteger(-2, 2) * 0.007,
      };
    }
    const isFromCamera = !isCopy && !overrides.isScreenshot;
    return {
      file,
      filename: overrides.mediaType === 'video' ? file.replace('JPG', 'MOV') : file,
      createdAt: new Date(time).toISOString(),
      width: width * DIMENSION_FACTOR,
      height: height * DIMENSION_FACTOR,
      fileSize: byteCount * FILE_SIZE_FACTOR,
      isFavorite: isFromCamera && day !== samples[index + 1]?.day && index % 3 !== 0,
      textBlocks,
      ...(isFromCamera && location),
      ...overrides,
    };
  });

  const albums = Object.entries(groupBy(samples, getAlbumTitle))
    .filter(([title]) => title !== '')
    .map(([title, members]) => ({
      title,
      origin: title === 'WhatsApp' ? ('system' as const) : ('user' as const),
      files: members.map(({ file }) => file),
    }));
  return { assets, albums };
}

function getAlbumTitle({ day, isCopy, overrides }: Sample): string {
  if (isCopy) return 'WhatsApp';
  if (overrides.labels?.includes('child')) return 'Family';
  return overrides.isScreenshot ? '' : (day.album ?? '');
}

/** 09:00, or earlier when that would put today's samples in the future. */
function getStartTime({ age: [years, days] }: SampleDay): number {
  const date = sub(new Date(), { years, days });
  return clamp(Date.now() - 100 * MINUTE_MS, date.setHours(0, 0, 0, 0), date.setHours(9, 0, 0, 0));
}
