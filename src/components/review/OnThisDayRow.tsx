import type { ReactNode } from 'react';

export function OnThisDayRow(): ReactNode {
  return null;
}
