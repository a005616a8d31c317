import { buildAsset, parseLocalTime } from '@test/builders';
import { openSyncedContext } from '@test/openSyncedContext';

import { addPendingItems } from '../../assetDecisionRepository';
import { sql } from '../../sql';
import { getMemories } from '../memoryRepository';

const TODAY = '2026-05-01';

describe('getMemories', () => {
  it('has one entry for each earlier year with a photo on that date', async () => {
    const assets = ['2026-05-01', '2025-05-01', '2025-05-02', '2020-05-01'].map((day) =>
      buildAsset({ capturedAt: parseLocalTime(`${day}T10:00`) }),
    );
    const { database } = await openSyncedContext({ assets });

    expect((await getMemories(database, TODAY)).map(({ day }) => day)).toEqual([
      '2025-05-01',
      '2020-05-01',
    ]);
  });

  it('leaves out screenshots and pending items', async () => {
    const capturedAt = parseLocalTime('2025-05-01T10:00');
    const assets = [
      buildAsset({ capturedAt, isScreenshot: true }),
      buildAsset({ id: 'pending', capturedAt }),
    ];
    const { database } = await openSyncedContext({ assets });
    await addPendingItems(database, ['pending'], 'manual');

    expect(await getMemories(database, TODAY)).toEqual([]);
  });

  it('uses the best-scoring photo as the cover', async () => {
    const assets = ['unscored', 'blurry', 'sharp'].map((id, index) =>
      buildAsset({ id, capturedAt: parseLocalTime('2025-05-01T10:00') - index }),
    );
    const { database } = await openSyncedContext({ assets });
    await database.run(sql`
      INSERT INTO asset_analyses (asset_id, status, version, analyzed_at, sharpness, exposure)
      VALUES ('blurry', 'done', 1, 0, 0.1, 1), ('sharp', 'done', 1, 0, 0.9, 1)`);

    expect(await getMemories(database, TODAY)).toMatchObject([{ coverId: 'sharp', count: 3 }]);
  });
});
