import { getAssetListOutline, getAssetRange } from '@/database/assetListRepository';
import { sql } from '@/database/sql';
import { createAnalysisQueue } from '@/services/analysis/analysisQueue';
import { buildAsset } from '@test/builders';
import type { CannedRecognition } from '@test/fakes/analysis/FakeAnalyzer';
import type { FakeAsset } from '@test/fakes/FakePhotoLibrary';
import { openSyncedContext, type SyncedContext } from '@test/openSyncedContext';

import { resolveSearchQuery } from '@/services/search/resolveSearchQuery';
import { createSearchIndexer, type SearchIndexer } from '@/services/search/searchIndexer';

export type SearchAsset = Partial<FakeAsset> & CannedRecognition;

export type QueryCase = [query: string, expectedIds: string[]];

export interface SearchLibrary extends SyncedContext {
  searchIndexer: SearchIndexer;
  /** Catches up on indexing, then returns the sorted ids of the grid's assets. */
  search(query: string): Promise<string[]>;
  setPlace(assetId: string, city: string, country: string, countryCode: string): Promise<void>;
  addToAlbum(assetId: string, title: string): Promise<void>;
}

/** A synced, analysed and indexed library. The keys of `assets` are the asset ids. */
export async function openSearchLibrary(
  assets: Record<string, SearchAsset>,
): Promise<SearchLibrary> {
  const entries = Object.entries(assets);
  const context = await openSyncedContext({
    assets: entries.map(([id, asset]) => buildAsset({ ...asset, id })),
  });
  const { database, services } = context;
  entries.forEach(([id, asset]) => services.analyzer.setAsset(id, asset));
  await createAnalysisQueue(context).runUntilIdle();
  const searchIndexer = createSearchIndexer(context);
  await searchIndexer.runUntilIdle();

  return {
    ...context,
    searchIndexer,
    async search(query) {
      await searchIndexer.runUntilIdle();
      const { filter } = await resolveSearchQuery(database, query);
      const outline = await getAssetListOutline(database, filter);
      const range = { startIndex: 0, count: outline.count };
      const matches = await getAssetRange(database, filter, outline, range);
      expect(matches).toHaveLength(outline.count);
      return matches.map(({ id }) => id).sort();
    },
    async setPlace(assetId, city, country, countryCode) {
      await database.run(sql`
        REPLACE INTO place_cache (geo_key, city, country, country_code, fetched_at)
        SELECT geo_key, ${city}, ${country}, ${countryCode}, 0 FROM assets WHERE id = ${assetId}`);
    },
    async addToAlbum(assetId, title) {
      await database.run(
        sql`INSERT OR IGNORE INTO albums (id, title, origin) VALUES (${title}, ${title}, 'user')`,
      );
      await database.run(
        sql`INSERT INTO album_assets (album_id, asset_id) VALUES (${title}, ${assetId})`,
      );
    },
  };
}
