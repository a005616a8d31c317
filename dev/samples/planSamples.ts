import { clamp, difference } from 'es-toolkit';

import type { Rect } from '@/domain/geometry';

import type { AssetOverrides } from '../library/libraryFile';
import type { PhotoRecipe, Recipe } from './renderSample';
import { SAMPLE_DAYS, type SampleDay } from './sampleDays';
import { SAMPLE_PAGES, type PageName } from './samplePages';
import { SAMPLE_PHOTOS, SAMPLE_VIDEO_PATH, type PhotoName } from './samplePhotos';

const FULL_FRAME = { x: 0, y: 0, width: 1, height: 1 };
const LOW_RESOLUTION_PHOTOS: PhotoName[] = ['cat', 'beardedMan', 'curlyHair', 'glasses'];
const VIDEO_BYTES_PER_SECOND = 2_800_000;

export interface PlannedSample {
  recipe: Recipe;
  overrides: Omit<AssetOverrides, 'file'>;
  /** Seconds after the previous sample. Without it, the sample is a separate moment. */
  delay?: number;
  isCopy?: boolean;
}

/** In capture order. Crops come from other days where possible, so that a day's grid is varied. */
export function planSamples(day: SampleDay): PlannedSample[] {
  const placeDays = SAMPLE_DAYS.filter(({ place }) => place === day.place);
  const dayIndex = placeDays.indexOf(day);
  const stride = Math.ceil(placeDays.length / 3);
  const uprightPhotos = placeDays.at(dayIndex - stride)?.photos ?? [];
  const closePhotos =
    placeDays.length > 2 ? (placeDays.at(dayIndex - 2 * stride)?.photos ?? []) : [];
  const largePhotos = difference(closePhotos, LOW_RESOLUTION_PHOTOS);
  return [
    ...(day.pages ?? []).map(planPage),
    ...(day.copies ?? []).map((photo) => ({
      ...planPhoto({ photo, crop: FULL_FRAME }),
      isCopy: true,
    })),
    ...largePhotos.map((photo) => planPhoto({ photo, crop: cropToSubject(photo, 0.55, 0.62) })),
    ...(day.burst ? planBurst(day.burst) : []),
    ...(day.similar ? planSeries(day.similar, 0.94, 0.012, 4) : []),
    ...(day.retake ? planSeries(day.retake, 0.76, 0.11, 20) : []),
    ...uprightPhotos.map((photo, index) => planUprightPhoto(photo, index === 0)),
    ...(day.video ? [planVideo(...day.video)] : []),
    ...day.photos.map((photo) => planPhoto({ photo, crop: FULL_FRAME })),
  ];
}

function planPhoto(recipe: PhotoRecipe, overrides: PlannedSample['overrides'] = {}): PlannedSample {
  const { labels, salientBox, faceBoxes } = SAMPLE_PHOTOS[recipe.photo];
  return {
    recipe,
    overrides: {
      labels,
      salientBox: salientBox && projectBox(salientBox, recipe.crop),
      faceBoxes: faceBoxes.flatMap((box) => projectBox(box, recipe.crop) ?? []),
      ...overrides,
    },
  };
}

function planUprightPhoto(photo: PhotoName, isLive: boolean): PlannedSample {
  const crop = cropToSubject(photo, LOW_RESOLUTION_PHOTOS.includes(photo) ? 0.62 : 0.5, 1);
  return planPhoto(
    { photo, crop },
    isLive ? { mediaType: 'live', videoFile: SAMPLE_VIDEO_PATH } : {},
  );
}

function planVideo(photo: PhotoName, duration: number): PlannedSample {
  return planPhoto(
    { photo, crop: cropToSubject(photo, 0.85, 0.72) },
    {
      mediaType: 'video',
      videoFile: SAMPLE_VIDEO_PATH,
      duration,
      fileSize: duration * VIDEO_BYTES_PER_SECOND,
      width: 1920,
      height: 1080,
    },
  );
}

function planPage(name: PageName): PlannedSample {
  const recipe = SAMPLE_PAGES[name];
  const isScreenshot = recipe.layout !== 'paper';
  return {
    recipe,
    overrides: { isScreenshot, labels: isScreenshot ? ['Screenshot'] : ['document', 'Paper'] },
  };
}

function planBurst(photo: PhotoName): PlannedSample[] {
  const faults = [{ blurSigma: 9 }, {}, {}, { gain: 2.4 }, { blurSigma: 4 }, {}];
  return faults.map((fault, index) => {
    const crop = { x: index * 0.008, y: 0.02, width: 0.95, height: 0.95 };
    const sample = planPhoto({ photo, crop, ...fault }, { eyesClosed: index === 2 });
    return { ...sample, delay: index === 0 ? undefined : 0.5 };
  });
}

/** Three shots that each keep `scale` of the source and pan by `shift`, `delay` seconds apart. */
function planSeries(
  photo: PhotoName,
  scale: number,
  shift: number,
  delay: number,
): PlannedSample[] {
  return [0, 1, 2].map((index) => ({
    ...planPhoto({
      photo,
      crop: { x: index * shift, y: (1 - scale) / 2, width: scale, height: scale },
    }),
    delay: index === 0 ? undefined : delay,
  }));
}

/** Without a subject the crop goes to the lower right, which differs most from the full frame. */
function cropToSubject(photo: PhotoName, width: number, height: number): Rect {
  const { faceBoxes, salientBox } = SAMPLE_PHOTOS[photo];
  const subject = faceBoxes[0] ??
    salientBox ?? { x: height === 1 ? 0.35 : 0.7, y: 0.6, width: 0, height: 0 };
  return {
    x: clamp(subject.x + (subject.width - width) / 2, 0, 1 - width),
    y: clamp(subject.y + (subject.height - height) / 2, 0, 1 - height),
    width,
    height,
  };
}

/** `box` in the coordinates of `crop`, or null when less than half of it remains. */
function projectBox(box: Rect, crop: Rect): Rect | null {
  const left = Math.max(box.x, crop.x);
  const top = Math.max(box.y, crop.y);
  const width = Math.max(0, Math.min(box.x + box.width, crop.x + crop.width) - left);
  const height = Math.max(0, Math.min(box.y + box.height, crop.y + crop.height) - top);
  if (width * height < (box.width * box.height) / 2) return null;
  return {
    x: (left - crop.x) / crop.width,
    y: (top - crop.y) / crop.height,
    width: Math.min(1, width / crop.width),
    height: Math.min(1, height / crop.height),
  };
}
