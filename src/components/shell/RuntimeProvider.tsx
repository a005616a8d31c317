import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { RuntimeContext } from '@/hooks/useRuntime';
import { useServices } from '@/hooks/useServices';
import { acquireRuntime, type RuntimeResult } from '@/services/acquireRuntime';

import { FailureScreen } from './FailureScreen';

/**
 * Opens the database. A failure to open it, or damage found later, closes it and replaces the app
 * with a failure screen, whose retry opens it again.
 */
export function RuntimeProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<RuntimeResult | null>(null);
  const hasFailed = result !== null && 'error' in result;

  useEffect(() => {
    if (!hasFailed) return acquireRuntime(services, setResult);
  }, [services, hasFailed]);

  if (!result) return null;
  if (hasFailed) return <FailureScreen error={result.error} onRetry={() => setResult(null)} />;
  return <RuntimeContext value={result.runtime}>{children}</RuntimeContext>;
}
