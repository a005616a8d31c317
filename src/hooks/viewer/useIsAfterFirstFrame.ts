import { useEffect, useState } from 'react';

/** `useDeferredValue` does not suffice: each query result would restart its deferred render. */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsAfterFirstFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isAfterFirstFrame;
}
