import type { ReactNode } from 'react';

export function LimitedAccessBanner(): ReactNode {
  return null;
}
