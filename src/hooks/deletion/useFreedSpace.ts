import type { UseQueryResult } from '@tanstack/react-query';

import { getFreedSpace } from '@/database/deletion/deletionRepository';
import type { FreedSpace } from '@/domain/deletion/deletionSummary';

import { useDatabaseQuery } from '../useDatabaseQuery';

/** The count and size of everything that was ever deleted through the app. */
export function useFreedSpace(): UseQueryResult<FreedSpace> {
  return useDatabaseQuery({ queryKey: ['freedSpace'], topics: ['pending'], load: getFreedSpace });
}
