import { YStack } from '@tamagui/stacks';
import { useState, type ReactNode } from 'react';

import { AssetGrid } from '@/components/assets/AssetGrid';
import { AssetListHeader } from '@/components/assets/AssetListHeader';
import { SizeCountingBanner } from '@/components/cleanup/SizeCountingBanner';
import { Chip, ChipRow, EmptyState, Screen, SegmentedControl } from '@/components/ui';
import { ASSET_KINDS, type AssetKind } from '@/domain/asset';
import {
  DEFAULT_LARGE_FILE_THRESHOLD_MB,
  getLargeFileFilter,
  LARGE_FILE_THRESHOLDS_MB,
} from '@/domain/cleanup/cleanupFilters';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';

export default function LargeFilesScreen(): ReactNode {
  const { t } = useLocale();
  const { openAssetList } = useAssetNavigation();
  const [thresholdMb, setThresholdMb] = useState<number>(DEFAULT_LARGE_FILE_THRESHOLD_MB);
  const [kind, setKind] = useState<AssetKind>();
  const filter = getLargeFileFilter(thresholdMb, kind);
  return (
    <Screen>
      <AssetListHeader title={t('home.largeFiles')} filter={filter} />
      <YStack gap="$xs" paddingVertical="$xs">
        <SegmentedControl
          options={LARGE_FILE_THRESHOLDS_MB.map((value) => ({
            value,
            title: t('cleanup.threshold', { size: value }),
          }))}
          value={thresholdMb}
          onChange={setThresholdMb}
          marginHorizontal="$lg"
        />
        <ChipRow>
          {[undefined, ...ASSET_KINDS].map((option) => (
            <Chip
              key={option ?? 'all'}
              title={t(option ? `common.kinds.${option}` : 'cleanup.all')}
              isSelected={option === kind}
              onPress={() => setKind(option)}
            />
          ))}
        </ChipRow>
        <SizeCountingBanner marginHorizontal="$lg" />
      </YStack>
      <AssetGrid
        filter={filter}
        mode="list"
        pendingSource="large"
        empty={
          <EmptyState
            icon="document-outline"
            title={t('cleanup.noLargeFilesTitle')}
            message={t('cleanup.noLargeFilesMessage', { size: thresholdMb })}
            action={{
              title: t('cleanup.showAllBySize'),
              onPress: () => openAssetList({ order: 'largest' }, t('cleanup.largestTitle')),
            }}
          />
        }
      />
    </Screen>
  );
}
