import { useMutation, useQuery } from '@tanstack/react-query';

import { countUnsavedPhotos, retryUnsavedPhotos } from '@/services/camera/photoSaving';

import { useRuntime } from '../useRuntime';

export const UNSAVED_PHOTOS_QUERY = { queryKey: ['unsavedPhotoCount'] };

export interface UnsavedPhotos {
  count: number;
  isRetrying: boolean;
  hasRetryFailed: boolean;
  retry(): void;
}

/** The photos whose save failed, in this launch or an earlier one. */
export function useUnsavedPhotos(): UnsavedPhotos {
  const runtime = useRuntime();
  const { data: count = 0 } = useQuery({
    ...UNSAVED_PHOTOS_QUERY,
    queryFn: () => countUnsavedPhotos(runtime),
  });
  const { mutate, isPending, isError } = useMutation({
    networkMode: 'always',
    mutationFn: () => retryUnsavedPhotos(runtime),
    onSettled: (_data, _error, _variables, _result, { client }) =>
      client.invalidateQueries(UNSAVED_PHOTOS_QUERY),
  });
  return { count, isRetrying: isPending, hasRetryFailed: isError, retry: () => mutate() };
}
