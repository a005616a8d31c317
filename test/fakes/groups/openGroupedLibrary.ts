import { saveAnalysisResult } from '@/database/analysis/assetAnalysisRepository';
import { getGroupIds, getGroups } from '@/database/groups/groupListRepository';
import type { PixelMetrics, Recognition } from '@/domain/analysis/assetAnalysis';
import type { GroupCollection, PhotoGroup } from '@/domain/groups/photoGroup';
import { createGroupUpdater, type GroupUpdater } from '@/services/groups/groupUpdater';

import { buildAsset, parseLocalTime } from '../../builders';
import { openSyncedContext, type SyncedContext } from '../../openSyncedContext';
import type { FakeAsset } from '../FakePhotoLibrary';
import { buildParts } from './buildCandidate';

const START_TIME = parseLocalTime('2026-05-01T10:00');

export interface PhotoSpec {
  id: string;
  /** Capture time after 10:00 on 2026-05-01. */
  seconds: number;
  /** From 40 to 100. Null leaves the photo hashed but unscored. */
  score?: number | null;
  asset?: Partial<FakeAsset>;
  analysis?: Partial<PixelMetrics & Recognition>;
}

export interface GroupedLibrary extends SyncedContext {
  groupUpdater: GroupUpdater;
  saveAnalysis(photo: PhotoSpec): Promise<void>;
  /** Brings the groups up to date, and returns the open ones followed by the resolved ones. */
  listGroups(collection?: GroupCollection): Promise<PhotoGroup[]>;
}

/** An indexed library with stored analyses. By default all photos share a dHash but are no copies. */
export async function openGroupedLibrary(photos: readonly PhotoSpec[]): Promise<GroupedLibrary> {
  const context = await openSyncedContext({
    assets: photos.map(({ id, seconds, asset }, index) =>
      buildAsset({
        id,
        capturedAt: START_TIME + seconds * 1000,
        modifiedAt: START_TIME,
        fileSize: 1000 + index,
        ...asset,
      }),
    ),
  });
  const { database } = context;
  const groupUpdater = createGroupUpdater(context);

  function saveAnalysis({ id, score = 80, analysis }: PhotoSpec): Promise<void> {
    return saveAnalysisResult(
      database,
      { id, modifiedAt: START_TIME },
      {
        status: score === null ? 'hashed' : 'done',
        ...buildParts(score ?? 80),
        dHash: '0000000000000000',
        isUniform: false,
        signature: new Uint8Array(256),
        exposureFault: null,
        eyesClosed: null,
        faces: [],
        labels: [],
        hasText: false,
        textBlocks: [],
        ...analysis,
      },
    );
  }

  async function listGroups(collection: GroupCollection = 'similar'): Promise<PhotoGroup[]> {
    await groupUpdater.runUntilIdle();
    const groupIds = [
      ...(await getGroupIds(database, collection, { isResolved: false, limit: 1000 })),
      ...(await getGroupIds(database, collection, { isResolved: true, limit: 1000 })),
    ];
    const groups = await getGroups(database, groupIds);
    return groups.filter((group) => group !== null);
  }

  for (const photo of photos) await saveAnalysis(photo);
  await groupUpdater.runUntilIdle();
  return { ...context, groupUpdater, saveAnalysis, listGroups };
}
