import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { IconButton, ScreenHeader } from '@/components/ui';
import type { GroupCollection } from '@/domain/groups/photoGroup';
import { useGroupSummary } from '@/hooks/groups/useGroups';
import { useLocale } from '@/i18n/LocaleProvider';

export function CollectionHeader({ collection }: { collection: GroupCollection }): ReactNode {
  const { t } = useLocale();
  const router = useRouter();
  const count = useGroupSummary(collection).data?.groupCount;
  return (
    <ScreenHeader
      title={t(collection === 'duplicate' ? 'similar.duplicatesTitle' : 'similar.title')}
      subtitle={count ? t('similar.groupCount', { count }) : undefined}
      actions={
        <IconButton
          icon="trash-outline"
          iconSize={22}
          label={t('similar.openPending')}
          onPress={() => router.push('/pending')}
        />
      }
    />
  );
}
