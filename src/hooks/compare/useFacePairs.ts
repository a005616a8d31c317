import { useMemo } from 'react';

import { pairFaces, type FacePair } from '@/domain/culling/facePairs';

import { useAssetRecognition } from '../analysis/useAssetRecognition';

export function useFacePairs(firstId: string, secondId: string): FacePair[] {
  const firstFaces = useAssetRecognition(firstId)?.faces;
  const secondFaces = useAssetRecognition(secondId)?.faces;
  return useMemo(
    () =>
      pairFaces(firstFaces?.map(({ box }) => box) ?? [], secondFaces?.map(({ box }) => box) ?? []),
    [firstFaces, secondFaces],
  );
}
