import type { FakeAsset } from '@test/fakes/FakePhotoLibrary';

import { HOME_PLACE, SAMPLE_PLACES, type SamplePlace } from '../samples/samplePlaces';
import { createRandom, type Random } from './seededRandom';

const SECOND_MS = 1000;
const HOUR_MS = 3600 * SECOND_MS;
const DAY_MS = 24 * HOUR_MS;
const MAX_SPAN_DAYS = 12 * 365;

export type LibraryShape = 'typical' | 'oneDay' | 'timeLapse' | 'screenshots';

export interface GeneratorOptions {
  assetCount: number;
  seed?: number;
  shape?: LibraryShape;
  /** Every asset is older than this time, in epoch milliseconds. */
  endTime?: number;
}

export interface GeneratedAsset extends FakeAsset {
  capturedAt: number;
  /** Shared by consecutive assets that show one subject, such as the frames of a burst. */
  sceneIndex: number;
}

interface Shot {
  time: number;
  sceneIndex: number;
  place: SamplePlace;
  isBurstFrame: boolean;
}

/** Metadata for a library of any size, newest first. The same options give the same assets. */
export function generateAssets({
  assetCount,
  seed = 1,
  shape = 'typical',
  endTime = Date.UTC(2026, 5, 1),
}: GeneratorOptions): GeneratedAsset[] {
  const random = createRandom(seed);
  const shots =
    shape === 'oneDay' || shape === 'timeLapse'
      ? generateEvenShots(assetCount, endTime, shape)
      : generateTypicalShots(assetCount, endTime, random);
  return shots.map((shot, index) => createAsset(shot, assetCount - index, shape, random));
}

/** `oneDay` fits distinct scenes into the previous local day; `timeLapse` repeats one every 190 ms. */
function generateEvenShots(count: number, endTime: number, shape: 'oneDay' | 'timeLapse'): Shot[] {
  const isTimeLapse = shape === 'timeLapse';
  const lastTime = new Date(endTime).setHours(0, 0, 0, 0) - 2 * HOUR_MS;
  const interval = isTimeLapse ? 190 : (20 * HOUR_MS) / count;
  return Array.from({ length: count }, (_, index) => ({
    time: Math.round(lastTime - index * interval),
    sceneIndex: isTimeLapse ? 0 : index,
    place: HOME_PLACE,
    isBurstFrame: isTimeLapse,
  }));
}

/** Days at `HOME_PLACE` with few shots or none, and trips of several days with many. */
function generateTypicalShots(count: number, endTime: number, random: Random): Shot[] {
  const meanDailyCount = Math.max(4, count / MAX_SPAN_DAYS);
  const shots: Shot[] = [];
  let place = HOME_PLACE;
  let remainingTripDays = 0;
  let sceneIndex = 0;

  for (let dayIndex = 1; shots.length < count; dayIndex++) {
    if (remainingTripDays > 0) remainingTripDays--;
    else if (random.getFraction() < 0.015) {
      place = random.pickItem(Object.values(SAMPLE_PLACES));
      remainingTripDays = random.getInteger(2, 9);
    } else place = HOME_PLACE;
    if (place === HOME_PLACE && random.getFraction() < 0.3) continue;

    const weight = place === HOME_PLACE ? 3 * random.getFraction() ** 2 : random.getInteger(2, 6);
    const dailyCount = Math.ceil(meanDailyCount * weight);
    const endIndex = shots.length + dailyCount;
    let time = new Date(endTime - dayIndex * DAY_MS).setHours(22, 0, 0, 0);
    while (shots.length < endIndex) {
      time -= Math.round(((0.3 + random.getFraction()) * 14 * HOUR_MS) / (dailyCount + 1));
      const frameCount = random.getFraction() < 0.08 ? random.getInteger(2, 8) : 1;
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        time -= random.getInteger(200, 900);
        shots.push({ time, sceneIndex, place, isBurstFrame: frameCount > 1 });
      }
      sceneIndex++;
    }
  }
  return shots.slice(0, count);
}

function createAsset(
  { time, sceneIndex, place, isBurstFrame }: Shot,
  assetNumber: number,
  shape: LibraryShape,
  random: Random,
): GeneratedAsset {
  const photo: GeneratedAsset = {
    id: `generated-${assetNumber}`,
    filename: `IMG_${assetNumber}.JPG`,
    mediaType: 'photo',
    capturedAt: time,
    modifiedAt: time,
    addedAt: time,
    width: 4032,
    height: 3024,
    duration: null,
    isScreenshot: false,
    isFavorite: random.getFraction() < 0.02,
    fileSize: random.getInteger(1_500_000, 6_000_000),
    lat: place.lat + (random.getFraction() - 0.5) * 0.06,
    lon: place.lon + (random.getFraction() - 0.5) * 0.06,
    sceneIndex,
  };
  const percentile = isBurstFrame ? 100 : random.getInteger(1, 100);

  if (shape === 'screenshots' || percentile <= 8) {
    return {
      ...photo,
      filename: `IMG_${assetNumber}.PNG`,
      isScreenshot: true,
      width: 1170,
      height: 2532,
      fileSize: random.getInteger(300_000, 2_500_000),
      lat: null,
      lon: null,
    };
  }
  if (percentile <= 13) {
    const duration = 3 + Math.round(240 * random.getFraction() ** 3);
    return {
      ...photo,
      filename: `IMG_${assetNumber}.MOV`,
      mediaType: 'video',
      width: 1920,
      height: 1080,
      duration,
      fileSize: duration * random.getInteger(1_000_000, 3_000_000),
    };
  }
  if (percentile <= 25) return { ...photo, mediaType: 'live' };
  if (percentile <= 35) return { ...photo, lat: null, lon: null };
  return photo;
}
