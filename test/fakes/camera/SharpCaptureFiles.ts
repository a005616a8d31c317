import sharp from 'sharp';

import type { Rect } from '@/domain/geometry';

import { FakeCaptureFiles } from './FakeCaptureFiles';

/** Crops real pixels as expo-image-manipulator does: upright first, and without metadata. */
export class SharpCaptureFiles extends FakeCaptureFiles {
  override async cropImage(fileUri: string, rect: Rect): Promise<string> {
    const jpeg = await sharp(await this.readBytes(fileUri))
      .autoOrient()
      .extract({ left: rect.x, top: rect.y, width: rect.width, height: rect.height })
      .jpeg()
      .toBuffer();
    return this.writeTemporary(jpeg);
  }
}
