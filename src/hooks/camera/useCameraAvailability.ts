import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Lens } from '@/platform/CameraServices';

import { useIsAppActive } from '../useIsAppActive';
import { useServices } from '../useServices';

export type CameraAvailability =
  | { status: 'checking' | 'asking' | 'denied' | 'noCamera' | 'failed' }
  | { status: 'available'; lenses: Lens[] };

/** Asks for access once per visit, and reads it again on each return from the system settings. */
export function useCameraAvailability(): CameraAvailability & { checkAgain(): void } {
  const { camera } = useServices();
  const isAppActive = useIsAppActive();
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraAvailability'],
    queryFn: async () => ({ lenses: await camera.listLenses(), access: await camera.getAccess() }),
    gcTime: 0,
  });
  const canAsk = data !== undefined && data.lenses.length > 0 && data.access === 'undetermined';
  const { isFetched: hasAsked } = useQuery({
    queryKey: ['cameraAccessRequest'],
    queryFn: () => camera.requestAccess().finally(refetch),
    enabled: canAsk,
    gcTime: 0,
  });

  useEffect(() => {
    if (isAppActive) void refetch();
  }, [isAppActive, refetch]);

  function getAvailability(): CameraAvailability {
    if (!data) return { status: isError ? 'failed' : 'checking' };
    if (data.lenses.length === 0) return { status: 'noCamera' };
    if (data.access === 'granted') return { status: 'available', lenses: data.lenses };
    return { status: canAsk && !hasAsked ? 'asking' : 'denied' };
  }

  return { ...getAvailability(), checkAgain: () => void refetch() };
}
