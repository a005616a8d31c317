import { useState, type ReactNode } from 'react';

import { AssetGrid } from '@/components/assets/AssetGrid';
import { AssetListHeader } from '@/components/assets/AssetListHeader';
import { EmptyState, Screen, SegmentedControl } from '@/components/ui';
import type { AssetFilter } from '@/domain/assetFilter';
import { getOldScreenshotFilter, OLD_SCREENSHOT_AGE_DAYS } from '@/domain/cleanup/cleanupFilters';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/i18n/LocaleProvider';

export default function ScreenshotsScreen(): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const [age, setAge] = useState<'all' | 'old'>('all');
  const [oldFilter] = useState(() => getOldScreenshotFilter(Date.now()));
  const filter: AssetFilter = age === 'old' ? oldFilter : { kind: 'screenshot' };
  const days = OLD_SCREENSHOT_AGE_DAYS;
  return (
    <Screen gap="$xs">
      <AssetListHeader title={t('common.kinds.screenshot')} filter={filter} />
      <SegmentedControl
        options={[
          { value: 'all', title: t('cleanup.all') },
          { value: 'old', title: t('cleanup.olderThan', { days }) },
        ]}
        value={age}
        onChange={setAge}
        marginHorizontal="$lg"
      />
      <AssetGrid
        filter={filter}
        mode="monthSizes"
        empty={
          <EmptyState
            icon="phone-portrait-outline"
            title={t('cleanup.noScreenshotsTitle')}
            message={
              age === 'old'
                ? t('cleanup.noOldScreenshotsMessage', { days })
                : t('cleanup.noScreenshotsMessage')
            }
            action={
              age === 'old'
                ? { title: t('cleanup.showAllScreenshots'), onPress: () => setAge('all') }
                : { title: t('similar.backToCleanup'), onPress: goBack }
            }
          />
        }
      />
    </Screen>
  );
}
