import type { PropsWithChildren, ReactNode } from 'react';

export function PermissionGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
