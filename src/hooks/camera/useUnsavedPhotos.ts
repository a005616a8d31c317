import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  countUnsavedPhotos,
  discardUnsavedPhotos,
  retryUnsavedPhotos,
} from '@/services/camera/photoSaving';

import { useRuntime } from '../useRuntime';

export const UNSAVED_PHOTOS_QUERY = { queryKey: ['unsavedPhotoCount'] };

export interface UnsavedPhotos {
  count: number;
  isRetrying: boolean;
  hasRetryFailed: boolean;
  retrySaving(): void;
  discardPhotos(): Promise<void>;
}

/** The photos whose save failed, in this launch or an earlier one. */
export function useUnsavedPhotos(): UnsavedPhotos {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { data: count = 0 } = useQuery({
    ...UNSAVED_PHOTOS_QUERY,
    queryFn: () => countUnsavedPhotos(runtime),
  });
  const { mutate, reset, isPending, isError } = useMutation({
    networkMode: 'always',
    mutationFn: () => retryUnsavedPhotos(runtime),
    onSettled: () => queryClient.invalidateQueries(UNSAVED_PHOTOS_QUERY),
  });

  async function discardAndRecount(): Promise<void> {
    await discardUnsavedPhotos(runtime);
    await queryClient.invalidateQueries(UNSAVED_PHOTOS_QUERY);
    reset();
  }

  return {
    count,
    isRetrying: isPending,
    hasRetryFailed: isError,
    retrySaving: () => mutate(),
    discardPhotos: discardAndRecount,
  };
}
