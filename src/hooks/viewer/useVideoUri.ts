import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../useServices';

/** Scrubbing the filmstrip passes over videos faster than this, and so opens none of them. */
const OPEN_DELAY_MS = 200;

/** Null until the library has resolved the video's source. */
export function useVideoUri(assetId: string, onError: () => void): string | null {
  const { photoLibrary } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const timeout = setTimeout(() => {
      photoLibrary.getVideoUri(assetId).then(setUri, () => reportError());
    }, OPEN_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [photoLibrary, assetId]);

  return uri;
}
