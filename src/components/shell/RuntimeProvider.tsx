import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { RuntimeContext } from '@/hooks/useRuntime';
import { useServices } from '@/hooks/useServices';
import { openRuntime, type Runtime } from '@/services/runtime';

/** Opens the database. A failure is thrown to the root error boundary, whose retry mounts this again. */
export function RuntimeProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<{ runtime: Runtime } | { error: unknown } | null>(null);

  useEffect(() => {
    const opening = openRuntime(services);
    opening.then(
      (runtime) => setResult({ runtime }),
      (error: unknown) => setResult({ error }),
    );
    return () => void opening.then((runtime) => runtime.close()).catch(() => undefined);
  }, [services]);

  if (!result) return null;
  if ('error' in result) throw result.error;
  return <RuntimeContext value={result.runtime}>{children}</RuntimeContext>;
}
