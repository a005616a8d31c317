import type { ReactNode } from 'react';

export function SyncStatusBanner(): ReactNode {
  return null;
}
