import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { RuntimeContext } from '@/hooks/useRuntime';
import { useServices } from '@/hooks/useServices';
import { acquireRuntime, type RuntimeResult } from '@/services/acquireRuntime';

/**
 * Opens the database. A failure to open it, or damage found later, is thrown to the root error
 * boundary, whose retry mounts this again.
 */
export function RuntimeProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<RuntimeResult | null>(null);

  useEffect(() => acquireRuntime(services, setResult), [services]);

  if (!result) return null;
  if ('error' in result) throw result.error;
  return <RuntimeContext value={result.runtime}>{children}</RuntimeContext>;
}
