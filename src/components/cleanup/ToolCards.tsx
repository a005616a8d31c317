import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { AssetImage } from '@/components/assets/AssetImage';
import type { AssetTotals } from '@/domain/asset';
import {
  DEFAULT_LARGE_FILE_THRESHOLD_MB,
  getLargeFileFilter,
} from '@/domain/cleanup/cleanupFilters';
import { getTotalsByYear } from '@/domain/totalsBreakdown';
import { useGroupSummary } from '@/hooks/groups/useGroups';
import { useIsFindingGroups } from '@/hooks/groups/useIsFindingGroups';
import { useFirstAssets } from '@/hooks/useAssetList';
import { useAssetTotals, useMonthTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';

import { ToolCard, ToolCovers } from './ToolCard';

const LARGE_FILES = getLargeFileFilter(DEFAULT_LARGE_FILE_THRESHOLD_MB);
const PREVIEW_YEAR_COUNT = 6;

export function ToolCards({ totals }: { totals: AssetTotals }): ReactNode {
  return (
    <XStack gap="$md" flexWrap="wrap">
      <SimilarCard />
      <LargeFilesCard isCounting={totals.unsizedCount > 0} />
      <CullingCard />
      <SpaceCard totals={totals} />
    </XStack>
  );
}

function SimilarCard(): ReactNode {
  const { t, formatBytes } = useLocale();
  const { data: summary, isError } = useGroupSummary('similar');
  const { data: retakes } = useGroupSummary('retake');
  const isFindingGroups = useIsFindingGroups();
  const hasOnlyRetakes = summary?.groupCount === 0 && Boolean(retakes?.groupCount);

  function getDetail(): string | undefined {
    if (isError) return t('cleanup.notLoaded');
    if (!summary || !retakes) return undefined;
    if (summary.groupCount > 0) {
      const groupCount = t('cleanup.groupCount', { count: summary.groupCount });
      // No photo is redundant until its group has been scored.
      return summary.byteCount > 0
        ? `${groupCount} · ${formatBytes(summary.byteCount)}`
        : groupCount;
    }
    if (hasOnlyRetakes) return t('cleanup.retakeGroupCount', { count: retakes.groupCount });
    return t(isFindingGroups ? 'cleanup.searching' : 'cleanup.nothingToSort');
  }

  return (
    <ToolCard
      href={hasOnlyRetakes ? '/similar?tab=retake' : '/similar'}
      icon="copy-outline"
      title={t('home.similar')}
      detail={getDetail()}
    >
      <ToolCovers assetIds={(hasOnlyRetakes ? retakes : summary)?.coverIds} icon="copy-outline" />
    </ToolCard>
  );
}

function LargeFilesCard({ isCounting }: { isCounting: boolean }): ReactNode {
  const { t, formatItemsAndSize } = useLocale();
  const { data: totals, isError } = useAssetTotals(LARGE_FILES);
  const { data: covers } = useFirstAssets(LARGE_FILES, 2);
  const emptyDetail = t(isCounting ? 'cleanup.searching' : 'cleanup.noneFound');
  const detail = totals && (totals.assetCount === 0 ? emptyDetail : formatItemsAndSize(totals));
  return (
    <ToolCard
      href="/large-files"
      icon="document-outline"
      title={t('home.largeFiles')}
      detail={isError ? t('cleanup.notLoaded') : detail}
    >
      <ToolCovers assetIds={covers?.map(({ id }) => id)} icon="document-outline" />
    </ToolCard>
  );
}

function CullingCard(): ReactNode {
  const { t } = useLocale();
  const coverId = useFirstAssets({ kind: 'photo' }, 1).data?.[0]?.id;
  return (
    <ToolCard
      href="/culling"
      icon="ribbon-outline"
      title={t('cleanup.culling')}
      detail={t('cleanup.cullingDetail')}
    >
      {coverId === undefined ? (
        <ToolCovers icon="ribbon-outline" />
      ) : (
        <>
          <AssetImage assetId={coverId} style={{ flex: 1 }} />
          <AssetImage assetId={coverId} blurRadius={3} style={{ flex: 1 }} />
        </>
      )}
    </ToolCard>
  );
}

function SpaceCard({ totals }: { totals: AssetTotals }): ReactNode {
  const { t, formatBytes, formatTotalSize } = useLocale();
  const years = getTotalsByYear(useMonthTotals().data ?? []).slice(-PREVIEW_YEAR_COUNT);
  const maxBytes = Math.max(1, ...years.map(({ byteCount }) => byteCount));
  const detail =
    totals.unsizedCount > 0
      ? formatTotalSize(totals)
      : t('cleanup.totalSize', { size: formatBytes(totals.byteCount) });
  return (
    <ToolCard href="/space" icon="pie-chart-outline" title={t('home.space')} detail={detail}>
      {years.length === 0 ? (
        <ToolCovers icon="pie-chart-outline" />
      ) : (
        <XStack flex={1} padding={2} gap={6} alignItems="flex-end" justifyContent="center">
          {years.map(({ year, byteCount }) => (
            <View
              key={year}
              flex={1}
              maxWidth={28}
              height={`${10 + (90 * byteCount) / maxBytes}%`}
              borderRadius={5}
              backgroundColor="$accent"
              opacity={byteCount === maxBytes ? 1 : 0.3}
            />
          ))}
        </XStack>
      )}
    </ToolCard>
  );
}
