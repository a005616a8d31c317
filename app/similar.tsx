import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { CollectionHeader } from '@/components/groups/CollectionHeader';
import { GroupList } from '@/components/groups/GroupList';
import { QueueAllBar } from '@/components/groups/QueueAllBar';
import { Screen, SegmentedControl } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';

const TABS = ['similar', 'retake'] as const;

export default function SimilarScreen(): ReactNode {
  const { t } = useLocale();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const [collection, setCollection] = useState<(typeof TABS)[number]>(
    tab === 'retake' ? tab : 'similar',
  );
  return (
    <Screen>
      <CollectionHeader collection={collection} />
      <SegmentedControl
        options={TABS.map((value) => ({ value, title: t(`similar.tabs.${value}`) }))}
        value={collection}
        onChange={(value) => setCollection(value)}
        marginHorizontal="$lg"
        marginBottom="$sm"
      />
      <GroupList key={collection} collection={collection} />
      {collection === 'similar' && <QueueAllBar collection="similar" />}
    </Screen>
  );
}
