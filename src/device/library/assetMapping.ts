import type { MediaType } from '@/domain/asset';
import type { AssetDetails, LibraryAsset } from '@/platform/PhotoLibrary';
import type { AssetDetailsRecord, AssetRecord } from '@modules/media-index';

const SCREENSHOT_DIRECTORY = /(^|\/)screenshots\//i;
const SCREENSHOT_FILENAME = /^screenshot[_ -]/i;
const ISO_6709_DEGREES = /^([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)/;

export function toLibraryAsset(record: AssetRecord): LibraryAsset {
  const isQuarterTurned = (record.orientation ?? 0) % 180 !== 0;
  return {
    id: record.id,
    filename: record.filename,
    mediaType: getMediaType(record),
    capturedAt: record.capturedAt,
    modifiedAt: getModificationTime(record),
    addedAt: record.addedAt ?? null,
    width: isQuarterTurned ? record.height : record.width,
    height: isQuarterTurned ? record.width : record.height,
    duration: record.isVideo ? record.duration : null,
    isScreenshot: record.isScreenshot ?? hasScreenshotPath(record),
    isFavorite: record.isFavorite,
  };
}

export function toAssetDetails(record: AssetDetailsRecord): AssetDetails {
  const videoDegrees = record.videoLocation?.match(ISO_6709_DEGREES);
  return {
    id: record.id,
    // Both platforms report 0 for a size that they do not know.
    fileSize: record.fileSize === 0 ? null : record.fileSize,
    lat: videoDegrees ? Number(videoDegrees[1]) : record.lat,
    lon: videoDegrees ? Number(videoDegrees[2]) : record.lon,
  };
}

export function isScreenshotDirectory(relativePath: string): boolean {
  return SCREENSHOT_DIRECTORY.test(relativePath);
}

function getMediaType({ isVideo, isLivePhoto }: AssetRecord): MediaType {
  if (isVideo) return 'video';
  return isLivePhoto ? 'live' : 'photo';
}

/**
 * A new `modifiedAt` discards the analysis and the cached picture, and PhotoKit also moves it for a
 * favourite. So an unedited asset reports none, unless it needs it in place of a capture time.
 */
function getModificationTime({
  hasAdjustments,
  capturedAt,
  modifiedAt,
}: AssetRecord): number | null {
  return hasAdjustments === false && capturedAt !== null ? null : modifiedAt;
}

/** Android has no screenshot flag. Some vendors keep screen recordings in the same directory. */
function hasScreenshotPath({ isVideo, relativePath = '', filename }: AssetRecord): boolean {
  return !isVideo && (isScreenshotDirectory(relativePath) || SCREENSHOT_FILENAME.test(filename));
}
