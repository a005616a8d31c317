import { getFirstAssets } from '@/database/assetListRepository';
import type { SqlExecutor } from '@/database/Database';
import { getCoverCandidateIds, getLibraryEntities } from '@/database/search/searchRepository';
import type { AssetRef } from '@/domain/asset';
import type { IndexedEntity } from '@/domain/search/entity';
import { getConceptName, isGenericConcept, type NameLanguage } from '@/domain/search/synonymMap';

const SUBJECT_TILE_COUNT = 9;
const PLACE_TILE_COUNT = 6;
const COVER_CANDIDATE_COUNT = 20;

export interface SearchTile {
  /** Also the query that the tile runs. */
  name: string;
  cover: AssetRef;
}

export interface SearchTiles {
  subjects: SearchTile[];
  places: SearchTile[];
}

/** The library's most common subjects and cities. A cover repeats only when there is no other. */
export async function getSearchTiles(
  executor: SqlExecutor,
  language: NameLanguage,
): Promise<SearchTiles> {
  const usedCoverIds = new Set<string>();

  async function buildTiles(entities: readonly IndexedEntity[]): Promise<SearchTile[]> {
    const tiles: SearchTile[] = [];
    for (const entity of entities) {
      const candidateIds = await getCoverCandidateIds(executor, entity, COVER_CANDIDATE_COUNT);
      const ids = [...candidateIds.filter((id) => !usedCoverIds.has(id)), ...candidateIds];
      const [cover] = await getFirstAssets(executor, { ids: ids.slice(0, 1) }, 1);
      if (!cover) continue;
      usedCoverIds.add(cover.id);
      const name = entity.type === 'subject' ? getConceptName(entity.id, language) : entity.id;
      tiles.push({ name, cover });
    }
    return tiles;
  }

  const subjects = await getLibraryEntities(executor, 'subject');
  const cities = await getLibraryEntities(executor, 'city');
  return {
    subjects: await buildTiles(
      subjects.filter(({ id }) => !isGenericConcept(id)).slice(0, SUBJECT_TILE_COUNT),
    ),
    places: await buildTiles(cities.slice(0, PLACE_TILE_COUNT)),
  };
}
