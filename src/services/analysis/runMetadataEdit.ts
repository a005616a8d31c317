import { retainAnalyses } from '@/database/analysis/assetAnalysisRepository';
import { toValidTime } from '@/domain/sync/creationTime';

import type { WorkflowContext } from '../workflow';

/**
 * Runs a library write that changes no pixels, such as favouriting. The system can still advance
 * the modification time, which the next sync would take for an edit. If that sync comes first,
 * the assets are merely analysed again.
 */
export async function runMetadataEdit<Result>(
  { services: { photoLibrary }, database }: WorkflowContext<'photoLibrary'>,
  assetIds: readonly string[],
  writeToLibrary: () => Promise<Result>,
): Promise<Result> {
  async function readModificationTimes(): Promise<Map<string, number | null>> {
    const assets = await photoLibrary.getAssets(assetIds);
    return new Map(assets.map(({ id, modifiedAt }) => [id, toValidTime(modifiedAt)]));
  }

  const previousTimes = await readModificationTimes();
  const result = await writeToLibrary();
  const edits = [...(await readModificationTimes())]
    .map(([id, modifiedAt]) => ({
      id,
      modifiedAt,
      previousModifiedAt: previousTimes.get(id) ?? null,
    }))
    .filter((edit) => edit.modifiedAt !== edit.previousModifiedAt);
  await retainAnalyses(database, edits);
  return result;
}
