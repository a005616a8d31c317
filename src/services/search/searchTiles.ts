import type { SqlExecutor } from '@/database/Database';
import { getCoverCandidates, getLibraryEntities } from '@/database/search/searchRepository';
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

/** The library's most common subjects and cities. */
export async function getSearchTiles(
  executor: SqlExecutor,
  language: NameLanguage,
): Promise<SearchTiles> {
  const usedCovers: AssetRef[] = [];

  async function buildTiles(entities: readonly IndexedEntity[]): Promise<SearchTile[]> {
    const tiles: SearchTile[] = [];
    for (const entity of entities) {
      const candidates = await getCoverCandidates(executor, entity, COVER_CANDIDATE_COUNT);
      const cover = chooseCover(candidates, usedCovers);
      if (!cover) continue;
      usedCovers.push(cover);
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

/** Photos of one day often look alike, so a day that no other tile shows is preferred. */
function chooseCover(
  candidates: readonly AssetRef[],
  usedCovers: readonly AssetRef[],
): AssetRef | undefined {
  return (
    candidates.find(({ day }) => usedCovers.every((cover) => cover.day !== day)) ??
    candidates.find(({ id }) => usedCovers.every((cover) => cover.id !== id)) ??
    candidates[0]
  );
}
