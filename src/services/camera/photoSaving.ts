import { Mutex } from 'async-mutex';
import { format } from 'date-fns/format';

import type { Services } from '@/platform/Services';

import type { LibrarySync } from '../sync/librarySync';
import { preparePhoto, type Capture } from './preparePhoto';

export interface SavingContext {
  services: Pick<Services, 'captureFiles' | 'photoLibrary'>;
  librarySync: Pick<LibrarySync, 'requestSync'>;
}

export interface SavedPhoto {
  assetId: string;
  isCropped: boolean;
}

/** Keeps one full-size photo in memory at a time, and a retry away from a file in mid-import. */
const savingMutex = new Mutex();

/** When the library rejects the photo, its file stays among the unsaved ones. */
export function saveCapture(context: SavingContext, capture: Capture): Promise<SavedPhoto> {
  const { captureFiles } = context.services;
  return savingMutex.runExclusive(async () => {
    // Without space for a second file, the camera's own is still worth saving.
    const prepared = await preparePhoto(captureFiles, capture).catch(() => null);
    const filename = `IMG_${format(capture.capturedAt, 'yyyyMMdd_HHmmss_SSS')}.jpg`;
    const fileUri = await captureFiles.moveToUnsaved((prepared ?? capture).fileUri, filename);
    if (prepared) await captureFiles.deleteFile(capture.fileUri);
    return { assetId: await importFile(context, fileUri), isCropped: prepared?.isCropped ?? false };
  });
}

/** Tries every unsaved photo, also after a failure, and rejects when any of them remains. */
export function retryUnsavedPhotos(context: SavingContext): Promise<void> {
  return savingMutex.runExclusive(async () => {
    const fileUris = await context.services.captureFiles.listUnsaved();
    const results = await Promise.allSettled(fileUris.map((uri) => importFile(context, uri)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  });
}

/** Waits for running saves, so that it counts only the photos whose save failed. */
export function countUnsavedPhotos({ services }: SavingContext): Promise<number> {
  return savingMutex.runExclusive(async () => (await services.captureFiles.listUnsaved()).length);
}

async function importFile(context: SavingContext, fileUri: string): Promise<string> {
  const assetId = await context.services.photoLibrary.savePhoto(fileUri);
  await context.services.captureFiles.deleteFile(fileUri);
  void context.librarySync.requestSync();
  return assetId;
}
