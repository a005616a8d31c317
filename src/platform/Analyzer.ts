import type { Observations } from '@/domain/analysis/observations';
import type { LuminanceImage } from '@/domain/analysis/luminanceImage';

/**
 * Reads an asset, or a video's poster frame, without downloading it or decoding it at full size.
 * Both calls resolve to null when the asset exists only in the cloud, and reject when it cannot be
 * decoded.
 */
export interface Analyzer {
  /** Cheap: runs no recogniser. The longer side is at most `THUMBNAIL_SIZE`. */
  readThumbnail(assetId: string): Promise<LuminanceImage | null>;
  analyze(assetId: string): Promise<Observations | null>;
}
