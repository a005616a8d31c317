import type { AssetFilter } from '@/domain/assetFilter';
import type { ChangeTopic } from '@/services/changeBus';

/** The changes that can alter which assets match `filter`. */
export function getFilterTopics(filter: AssetFilter): ChangeTopic[] {
  const topics: ChangeTopic[] = ['assets'];
  if (filter.isFavorite) topics.push('favorites');
  if (filter.isPending !== undefined) topics.push('pending');
  if (filter.isReviewed !== undefined) topics.push('reviewed');
  if (filter.order === 'largest' || filter.minFileSize !== undefined) topics.push('assetDetails');
  if (filter.albumId) topics.push('albums');
  if (filter.place) topics.push('assetDetails', 'places');
  if (filter.search) topics.push('searchIndex', 'favorites', 'albums', 'places');
  return topics;
}

/** The changes that can alter the `AssetRef` values of a list. */
export function getAssetTopics(filter: AssetFilter): ChangeTopic[] {
  return [...getFilterTopics(filter), 'assetDetails', 'favorites', 'pending'];
}
