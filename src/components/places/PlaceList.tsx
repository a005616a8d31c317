import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { memo, type ReactNode } from 'react';

import { ListRow, Skeleton } from '@/components/ui';
import type { PlaceLevel } from '@/database/places/geoTotalsRepository';
import type { PlaceSummary } from '@/domain/places/place';
import { useLookupPermission } from '@/hooks/places/useLookupPermission';
import { usePlaceSummaries } from '@/hooks/places/usePlaceQueries';
import { useUnknownReason } from '@/hooks/places/useUnknownReason';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';

import { CoverImage } from './CoverImage';
import { PermissionNotice } from './PermissionNotice';
import { SheetList } from './SheetList';

const COVER_STYLE = { width: 52, height: 52, borderRadius: RADIUS.md };

export const PlaceList = memo(function PlaceList({
  level,
  bottomPadding,
}: {
  level: PlaceLevel;
  bottomPadding: number;
}): ReactNode {
  const { t } = useLocale();
  const query = usePlaceSummaries(level);
  const { permission, requestPermission } = useLookupPermission();
  const unknownReason = useUnknownReason(permission);
  const hasUnknownPlaces = query.data?.some(({ place }) => place === null);

  function getSubtitle({ place, cityCount }: PlaceSummary): string {
    if (!place) return t(`places.unknownReason.${unknownReason}`);
    return level === 'city' ? place.country : t('places.cityCount', { count: cityCount });
  }

  return (
    <SheetList
      query={query}
      initialRowCount={11}
      bottomPadding={bottomPadding}
      skeleton={<PlaceListSkeleton />}
      header={
        hasUnknownPlaces && unknownReason === 'permission' ? (
          <PermissionNotice isBlocked={permission === 'blocked'} onAllow={requestPermission} />
        ) : undefined
      }
      getKey={({ filter }) => JSON.stringify(filter)}
      renderItem={(summary) => (
        <PlaceRow summary={summary} level={level} subtitle={getSubtitle(summary)} />
      )}
    />
  );
});

interface PlaceRowProps {
  summary: PlaceSummary;
  level: PlaceLevel;
  subtitle: string;
}

const PlaceRow = memo(function PlaceRow({ summary, level, subtitle }: PlaceRowProps): ReactNode {
  const { t, formatCount } = useLocale();
  const { openAssetList } = useAssetNavigation();
  const title = summary.place?.[level] ?? t('places.unknownPlace');
  return (
    <View borderBottomWidth={1} borderColor="$fill">
      <ListRow
        leading={<CoverImage geoKey={summary.coverGeoKey} style={COVER_STYLE} />}
        title={title}
        subtitle={subtitle}
        value={formatCount(summary.count)}
        onPress={() => openAssetList({ place: summary.filter }, title)}
      />
    </View>
  );
});

function PlaceListSkeleton(): ReactNode {
  const { t } = useLocale();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {[120, 84, 140, 100].map((titleWidth) => (
        <XStack key={titleWidth} paddingVertical="$sm" gap="$md" alignItems="center">
          <Skeleton {...COVER_STYLE} />
          <YStack gap="$sm">
            <Skeleton width={titleWidth} height={14} />
            <Skeleton width={60} height={12} />
          </YStack>
        </XStack>
      ))}
    </View>
  );
}
