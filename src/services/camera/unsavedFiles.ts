import { partition } from 'es-toolkit/array/partition';

import { getStoredValue, setStoredValue } from '@/database/storedValueRepository';

import type { WorkflowContext } from '../workflow';

type FileContext = WorkflowContext<'captureFiles'>;

/** Filenames rather than URIs, because iOS moves the app's directory at each update. */
const IMPORTED_FILENAMES_KEY = 'camera.importedFilenames';

/** The URIs of the photos that the library lacks. Also repeats each clean-up that has failed. */
export async function listUnsavedFiles(context: FileContext): Promise<string[]> {
  const { captureFiles } = context.services;
  const importedFilenames = await getImportedFilenames(context);
  const [importedUris, unsavedUris] = partition(await captureFiles.listUnsaved(), (fileUri) =>
    importedFilenames.includes(getFilename(fileUri)),
  );
  await Promise.allSettled(importedUris.map((fileUri) => captureFiles.deleteFile(fileUri)));
  return unsavedUris;
}

/** A file that cannot be deleted is recorded as imported, so that no retry saves a second copy. */
export async function removeImportedFile(context: FileContext, fileUri: string): Promise<void> {
  try {
    await context.services.captureFiles.deleteFile(fileUri);
  } catch {
    const filenames = [...(await getImportedFilenames(context)), getFilename(fileUri)];
    await setStoredValue(context.database, IMPORTED_FILENAMES_KEY, filenames);
  }
}

async function getImportedFilenames({ database }: FileContext): Promise<string[]> {
  return (await getStoredValue<string[]>(database, IMPORTED_FILENAMES_KEY)) ?? [];
}

function getFilename(fileUri: string): string {
  return fileUri.slice(fileUri.lastIndexOf('/') + 1);
}
