import type { UseQueryResult } from '@tanstack/react-query';

import { getReclaimableBytes } from '@/database/cleanup/reclaimableRepository';

import { useDatabaseQuery } from '../useDatabaseQuery';

export function useReclaimableBytes(): UseQueryResult<number> {
  return useDatabaseQuery({
    queryKey: ['reclaimableBytes'],
    topics: ['assets', 'assetDetails', 'favorites', 'pending', 'groups'],
    load: getReclaimableBytes,
    isPersisted: true,
  });
}
