import type { CullPhoto } from './verdict';

type PhotoFile = Pick<CullPhoto, 'filename' | 'createdAt'>;

const RAW_EXTENSION = /\.(3fr|arw|cr[23w]|dng|iiq|nef|nrw|orf|pef|raf|raw|rw[2l]|sr[2fw]|x3f)$/i;

/** Some cameras store the sub-second time in only one of the two files. */
const MAX_TIME_DIFFERENCE_MS = 1000;

/** Whether one is a RAW file and the other its processed image. */
export function isRawPair(first: PhotoFile, second: PhotoFile): boolean {
  return (
    Math.abs(first.createdAt - second.createdAt) <= MAX_TIME_DIFFERENCE_MS &&
    RAW_EXTENSION.test(first.filename) !== RAW_EXTENSION.test(second.filename) &&
    getBaseName(first.filename) === getBaseName(second.filename)
  );
}

/** Ends at the first dot, because Pixel phones write `X.RAW-01.COVER.jpg` and `X.RAW-02.ORIGINAL.dng`. */
function getBaseName(filename: string): string {
  return filename.replace(/\..*/, '').toLowerCase();
}
