import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getGroupIds } from '@/database/groups/groupListRepository';
import { getPeriod } from '@/domain/culling/period';
import { createAlbumSync } from '@/services/albums/albumSync';
import { createAnalysisQueue } from '@/services/analysis/analysisQueue';
import { queueAssets, setAssetsReviewed } from '@/services/assetDecisions';
import { createWorkflowContext } from '@/services/createWorkflowContext';
import { createCullRunner } from '@/services/culling/cullRunner';
import { deletePendingAssets } from '@/services/deletion/assetDeletion';
import { choosePick, overrideVerdict } from '@/services/groups/groupDecisions';
import { createGroupUpdater } from '@/services/groups/groupUpdater';
import { createPlaceResolver } from '@/services/places/placeResolver';
import { createSearchIndexer } from '@/services/search/searchIndexer';
import { createLibrarySync } from '@/services/sync/librarySync';

import { version } from '../../package.json';
import { buildAsset } from '../builders';
import { drawScene } from '../fakes/analysis/drawScene';
import { FakeAnalyzer } from '../fakes/analysis/FakeAnalyzer';
import { FakePhotoLibrary } from '../fakes/FakePhotoLibrary';
import { createFakePlaceServices } from '../fakes/places/createFakePlaceServices';
import { KNOWN_CITIES } from '../fakes/places/knownCities';
import { openNodeConnection } from '../openNodeConnection';
import { dumpDatabase } from './dumpDatabase';

const CAPTURE_TIME = Date.UTC(2026, 4, 1, 12);
const BURST_IDS = ['burst-1', 'burst-2', 'burst-3'];

function createPhotoLibrary(): FakePhotoLibrary {
  const { lat, lon } = KNOWN_CITIES.kyoto;
  const capturedAt = CAPTURE_TIME - 86_400_000;
  return new FakePhotoLibrary({
    historyId: 'fixture',
    assets: [
      ...BURST_IDS.map((id, index) =>
        buildAsset({ id, capturedAt: CAPTURE_TIME + index * 500, fileSize: 900 + index, lat, lon }),
      ),
      buildAsset({ id: 'video', capturedAt, mediaType: 'video', duration: 12.5, isFavorite: true }),
      buildAsset({ id: 'screenshot', capturedAt, isScreenshot: true, fileSize: null }),
      buildAsset({ id: 'undecodable', capturedAt }),
      buildAsset({ id: 'deleted', capturedAt }),
    ],
    albums: [{ id: 'album', title: '京都', origin: 'user', assetIds: ['burst-1', 'unindexed'] }],
  });
}

function createAnalyzer(): FakeAnalyzer {
  const analyzer = new FakeAnalyzer();
  BURST_IDS.forEach((id, index) => {
    const thumbnail = drawScene({ seed: 'burst', shiftX: index });
    analyzer.setAsset(id, { thumbnail, labels: ['Cat'], eyesClosed: index === 2 });
  });
  analyzer.setAsset('screenshot', { text: 'Gate 12\n出口' });
  analyzer.setAsset('undecodable', { failure: 'undecodable' });
  return analyzer;
}

/** Uses the app until every table has a row, and writes the database as `fixtures/<version>.sql`. */
async function writeFixture(): Promise<void> {
  const connection = openNodeConnection();
  const photoLibrary = createPhotoLibrary();
  const context = await createWorkflowContext({
    photoLibrary,
    analyzer: createAnalyzer(),
    openDatabase: async () => connection,
    ...createFakePlaceServices(),
  });
  const librarySync = createLibrarySync(context);
  const analysisQueue = createAnalysisQueue(context);
  const groupUpdater = createGroupUpdater(context);
  const cullRunner = createCullRunner(context, analysisQueue, groupUpdater);

  await librarySync.requestSync();
  await analysisQueue.runUntilIdle();
  await cullRunner.requestRun(getPeriod('day', '2026-05-01', 0));
  await cullRunner.runUntilIdle();
  await groupUpdater.runUntilIdle();
  await createPlaceResolver(context).resolvePlaces();
  await createSearchIndexer(context).runUntilIdle();

  const [groupId = ''] = await getGroupIds(context.database, 'similar', {
    isResolved: false,
    limit: 1,
  });
  await choosePick(context, groupId, 'burst-2');
  await overrideVerdict(context, groupId, 'burst-1', 'keep');
  await setAssetsReviewed(context, ['burst-1', 'video'], true);
  await queueAssets(context, ['burst-3', 'deleted'], 'manual');
  await deletePendingAssets(context, ['deleted']);

  // Last, so that the tables of outstanding work keep their rows.
  photoLibrary.putAssets([buildAsset({ id: 'unanalyzed' })]);
  await librarySync.requestSync();
  photoLibrary.putAssets([buildAsset({ id: 'unindexed' })]);
  await createAlbumSync(context).requestSync();

  context.changes.dispose();
  writeFileSync(join(__dirname, 'fixtures', `${version}.sql`), await dumpDatabase(connection));
}

// A fixed zone and clock keep a regenerated fixture comparable with the previous one.
process.env.TZ = 'UTC';
Date.now = () => Date.UTC(2026, 5, 1);
void writeFixture();
