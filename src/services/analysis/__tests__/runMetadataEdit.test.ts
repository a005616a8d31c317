import { buildAsset } from '@test/builders';

import { runMetadataEdit } from '../runMetadataEdit';

import { buildPhotos, openQueue } from './openQueue';

const PHOTOS = buildPhotos(['a']);

async function openAnalyzedPhoto(): Promise<{
  /** Changes the photo's modification time in the library, as another app would. */
  editPixels(modifiedAt: number): Promise<void>;
  editMetadata(modifiedAt: number): Promise<void>;
  /** Syncs and analyses, and returns how often the photo has been analysed in all. */
  countAnalyses(): Promise<number>;
}> {
  const context = await openQueue(PHOTOS);
  await context.queue.runUntilIdle();
  const setModifiedAt = async (modifiedAt: number): Promise<void> =>
    context.services.photoLibrary.putAssets([buildAsset({ ...PHOTOS[0], modifiedAt })]);
  return {
    editPixels: setModifiedAt,
    editMetadata: (modifiedAt) => runMetadataEdit(context, ['a'], () => setModifiedAt(modifiedAt)),
    async countAnalyses() {
      await context.librarySync.requestSync();
      await context.queue.runUntilIdle();
      return context.analyzer.analyzedIds.length;
    },
  };
}

describe('runMetadataEdit', () => {
  it('keeps the analysis when the write advances the modification time', async () => {
    const photo = await openAnalyzedPhoto();

    await photo.editMetadata(1.8e12);
    await photo.editMetadata(1.9e12);

    expect(await photo.countAnalyses()).toBe(1);
  });

  it('drops the analysis of a photo that was edited before the write', async () => {
    const photo = await openAnalyzedPhoto();

    await photo.editPixels(1.8e12);
    await photo.editMetadata(1.9e12);

    expect(await photo.countAnalyses()).toBe(2);
  });

  it('drops the analysis of a photo that is edited after the write', async () => {
    const photo = await openAnalyzedPhoto();

    await photo.editMetadata(1.8e12);
    await photo.editPixels(1.9e12);

    expect(await photo.countAnalyses()).toBe(2);
  });
});
