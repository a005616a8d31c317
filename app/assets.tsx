import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { AssetGrid } from '@/components/assets/AssetGrid';
import { SelectButton } from '@/components/assets/SelectButton';
import { Screen, ScreenHeader } from '@/components/ui';
import type { GridMode } from '@/domain/grid/gridMetrics';
import { useAssetOutline } from '@/hooks/useAssetList';
import { useFilterParam } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';

export default function AssetListScreen(): ReactNode {
  const { t } = useLocale();
  const { title = t('common.tabs.index') } = useLocalSearchParams<{ title?: string }>();
  const filter = useFilterParam();
  const count = useAssetOutline(filter).data?.count;
  const [mode, setMode] = useState<GridMode>(filter.order === 'largest' ? 'list' : 'day');
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={count === undefined ? undefined : t('common.itemCount', { count })}
        actions={count ? <SelectButton filter={filter} /> : undefined}
      />
      <AssetGrid filter={filter} mode={mode} onModeChange={setMode} />
    </Screen>
  );
}
