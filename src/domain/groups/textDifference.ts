import { isBlurry } from '../culling/score';
import type { GroupCandidate } from './photoGroup';

const SHINGLE_LENGTH = 3;
/** The Dice coefficient of shingles that two readings of one text reach despite OCR errors. */
const MIN_SHARED_FRACTION = 0.8;
/** Shorter text, such as a distant sign, is often recognised in one frame and missed in the next. */
const MIN_RELIABLE_TEXT_LENGTH = 20;

interface TextFeatures {
  shingles: Set<string>;
  numbers: Set<string>;
}

const featureCache = new WeakMap<GroupCandidate, TextFeatures>();

/** Whether the recognised text shows that two photos have different content. */
export function hasDifferentText(first: GroupCandidate, second: GroupCandidate): boolean {
  if (first.text === second.text) return false;
  if (first.text === '') return isTextAbsentFrom(first, second.text);
  if (second.text === '') return isTextAbsentFrom(second, first.text);

  const { shingles, numbers } = getTextFeatures(first);
  const other = getTextFeatures(second);
  // Two receipts or two pages of a form can differ in nothing but their numbers.
  const sharedNumberCount = countShared(numbers, other.numbers);
  if (sharedNumberCount < Math.min(numbers.size, other.numbers.size)) return true;
  const sharedFraction =
    (2 * countShared(shingles, other.shingles)) / (shingles.size + other.shingles.size);
  return sharedFraction < MIN_SHARED_FRACTION;
}

/** Finding no text proves nothing in a photo that is blurry or not yet recognised. */
function isTextAbsentFrom(photo: GroupCandidate, text: string): boolean {
  return text.length >= MIN_RELIABLE_TEXT_LENGTH && photo.isScored && !isBlurry(photo.parts);
}

function getTextFeatures(photo: GroupCandidate): TextFeatures {
  let features = featureCache.get(photo);
  if (!features) {
    const characters = photo.text.toLowerCase().replace(/\s/g, '');
    const shingles = new Set([characters.slice(0, SHINGLE_LENGTH)]);
    for (let end = SHINGLE_LENGTH + 1; end <= characters.length; end++) {
      shingles.add(characters.slice(end - SHINGLE_LENGTH, end));
    }
    features = { shingles, numbers: new Set(photo.text.match(/\d+/g)) };
    featureCache.set(photo, features);
  }
  return features;
}

function countShared(first: Set<string>, second: Set<string>): number {
  let sharedCount = 0;
  for (const value of first) if (second.has(value)) sharedCount++;
  return sharedCount;
}
