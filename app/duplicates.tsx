import type { ReactNode } from 'react';

import { CollectionHeader } from '@/components/groups/CollectionHeader';
import { GroupList } from '@/components/groups/GroupList';
import { QueueAllBar } from '@/components/groups/QueueAllBar';
import { Screen } from '@/components/ui';

export default function DuplicatesScreen(): ReactNode {
  return (
    <Screen>
      <CollectionHeader collection="duplicate" />
      <GroupList collection="duplicate" />
      <QueueAllBar collection="duplicate" />
    </Screen>
  );
}
