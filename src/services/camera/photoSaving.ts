import { Mutex } from 'async-mutex';
import { format } from 'date-fns/format';
import { noop } from 'es-toolkit/function/noop';

import { upsertAssets } from '@/database/sync/assetIndexRepository';

import type { LibrarySync } from '../sync/librarySync';
import type { WorkflowContext } from '../workflow';
import { preparePhoto, type Capture } from './preparePhoto';
import { listUnsavedFiles, removeImportedFile } from './unsavedFiles';

export interface SavingContext extends WorkflowContext<'captureFiles' | 'photoLibrary'> {
  librarySync: Pick<LibrarySync, 'requestSync'>;
}

export interface SaveResult {
  /** Null when the library rejected the photo, whose file then stays among the unsaved ones. */
  assetId: string | null;
  isCropped: boolean;
}

/** Limits memory to one full-size photo, and keeps a retry from importing a file twice. */
const savingMutex = new Mutex();

/** Rejects only when the photo could not be kept for a retry either. */
export function saveCapture(context: SavingContext, capture: Capture): Promise<SaveResult> {
  const { captureFiles } = context.services;
  return savingMutex.runExclusive(async () => {
    // Without space for a second file, the camera's own is still worth saving.
    const prepared = await preparePhoto(captureFiles, capture).catch(() => null);
    const filename = `IMG_${format(capture.capturedAt, 'yyyyMMdd_HHmmss_SSS')}.jpg`;
    const fileUri = await captureFiles.moveToUnsaved((prepared ?? capture).fileUri, filename);
    // The camera's file is in the cache, which the system purges if this fails.
    if (prepared) await captureFiles.deleteFile(capture.fileUri).catch(noop);
    const assetId = await importFile(context, fileUri).catch(() => null);
    return { assetId, isCropped: prepared?.isCropped ?? false };
  });
}

/** Tries every unsaved photo, also after a failure, and rejects when any of them remains. */
export function retryUnsavedPhotos(context: SavingContext): Promise<void> {
  return savingMutex.runExclusive(async () => {
    const fileUris = await listUnsavedFiles(context);
    const results = await Promise.allSettled(fileUris.map((uri) => importFile(context, uri)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  });
}

/** Deletes the files of the photos whose save failed. None of them is in the library. */
export function discardUnsavedPhotos({ services }: SavingContext): Promise<void> {
  return savingMutex.runExclusive(async () => {
    const fileUris = await services.captureFiles.listUnsaved();
    await Promise.all(fileUris.map((fileUri) => services.captureFiles.deleteFile(fileUri)));
  });
}

/** Waits for running saves, so that it counts only the photos whose save failed. */
export function countUnsavedPhotos(context: SavingContext): Promise<number> {
  return savingMutex.runExclusive(async () => (await listUnsavedFiles(context)).length);
}

async function importFile(context: SavingContext, fileUri: string): Promise<string> {
  const assetId = await context.services.photoLibrary.savePhoto(fileUri);
  // The photo is safe by now, so no later failure is a failed save. The sync also indexes it.
  await removeImportedFile(context, fileUri).catch(noop);
  await indexAsset(context, assetId).catch(noop);
  void context.librarySync.requestSync();
  return assetId;
}

/** A sync would add the photo only after any running scan, and is paused while the camera runs. */
async function indexAsset(context: SavingContext, assetId: string): Promise<void> {
  await upsertAssets(context.database, await context.services.photoLibrary.getAssets([assetId]));
  context.changes.publish('assets');
}
