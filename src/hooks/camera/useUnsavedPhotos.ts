import { useMutation, useQuery } from '@tanstack/react-query';

import { useLocale } from '@/i18n/LocaleProvider';
import { countUnsavedPhotos, retryUnsavedPhotos } from '@/services/camera/photoSaving';

import { useRuntime } from '../useRuntime';
import { useToast } from '../useToast';

export const UNSAVED_PHOTOS_QUERY = { queryKey: ['unsavedPhotoCount'] };

export interface UnsavedPhotos {
  count: number;
  isRetrying: boolean;
  retry(): void;
}

/** The photos whose save failed, in this launch or an earlier one. */
export function useUnsavedPhotos(): UnsavedPhotos {
  const runtime = useRuntime();
  const { t } = useLocale();
  const showToast = useToast();
  const { data: count = 0 } = useQuery({
    ...UNSAVED_PHOTOS_QUERY,
    queryFn: () => countUnsavedPhotos(runtime),
  });
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: () => retryUnsavedPhotos(runtime),
    onError: () => showToast(t('camera.retryFailed'), { icon: 'alert-circle-outline' }),
    onSettled: (_data, _error, _variables, _result, { client }) =>
      client.invalidateQueries(UNSAVED_PHOTOS_QUERY),
  });
  return { count, isRetrying: isPending, retry: () => mutate() };
}
