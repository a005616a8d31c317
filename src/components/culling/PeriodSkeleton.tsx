import type { ReactNode } from 'react';

import { GroupCardSkeleton } from '@/components/groups/GroupCard';
import { ScreenScrollView } from '@/components/ui';

export function PeriodSkeleton(): ReactNode {
  return (
    <ScreenScrollView>
      <GroupCardSkeleton collection="similar" />
    </ScreenScrollView>
  );
}
