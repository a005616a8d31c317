import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Card, Scrim, Text, Touchable } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { narrowToPeriod } from '@/domain/assetFilter';
import { pickCoverAssets } from '@/domain/grid/coverAssets';
import type { GridSection } from '@/domain/grid/gridLayout';
import {
  CARD_GAP,
  CARD_MARGIN,
  getJournalSizes,
  JOURNAL_PADDING,
  JOURNAL_STRIP_GAP,
  JOURNAL_STRIP_LENGTH,
} from '@/domain/grid/gridMetrics';
import { useAssetRecognition } from '@/hooks/analysis/useAssetRecognition';
import { useGridContext } from '@/hooks/grid/useGridContext';
import { usePeriodAssets } from '@/hooks/grid/usePeriodAssets';
import { useDayCity } from '@/hooks/places/usePlaceName';
import { useLabelNames } from '@/hooks/search/useLabelNames';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';

import { AssetThumbnail } from '../AssetThumbnail';

const CAPTION_LABEL_COUNT = 3;

export function JournalCard({
  section,
  width,
}: {
  section: GridSection;
  width: number;
}): ReactNode {
  const { t, formatDate, formatCount } = useLocale();
  const { filter, openAsset } = useGridContext();
  const { openAssetList } = useAssetNavigation();
  const { period: day, count } = section;
  const city = useDayCity(filter, day);
  const [lead, ...stripAssets] = pickCoverAssets(usePeriodAssets(day), 1 + JOURNAL_STRIP_LENGTH);
  const { leadHeight, stripSize } = getJournalSizes(width);
  const stripLength = Math.min(count - 1, JOURNAL_STRIP_LENGTH);
  const hasOverflow = count > 1 + JOURNAL_STRIP_LENGTH;
  const title = formatDate(day, 'longDate');
  const details = [formatDate(day, 'weekday'), city, t('common.itemCount', { count })];
  const openDay = (): void => openAssetList(narrowToPeriod(filter, day), title);

  return (
    <Card
      flex={1}
      marginHorizontal={CARD_MARGIN}
      marginBottom={CARD_GAP}
      padding={JOURNAL_PADDING}
      paddingTop={0}
    >
      <Touchable onPress={openDay} flex={1} flexDirection="row" alignItems="center" gap={10}>
        <View width={3} height={36} marginLeft={2} borderRadius="$full" backgroundColor="$accent" />
        <YStack flex={1}>
          <Text weight={700} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="label" color="$textHint" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </YStack>
      </Touchable>
      <AssetThumbnail
        asset={lead}
        size="full"
        onPress={({ id }) => openAsset(id)}
        style={{ height: leadHeight, borderRadius: RADIUS.md }}
      >
        {lead && <LeadCaption asset={lead} />}
      </AssetThumbnail>
      {stripLength > 0 && (
        <XStack gap={JOURNAL_STRIP_GAP} marginTop={JOURNAL_STRIP_GAP}>
          {range(stripLength).map((index) => {
            const isOverflowTile = hasOverflow && index === stripLength - 1;
            return (
              <AssetThumbnail
                key={index}
                asset={stripAssets[index]}
                label={isOverflowTile ? t('grid.showAll', { count }) : undefined}
                onPress={({ id }) => (isOverflowTile ? openDay() : openAsset(id))}
                style={{ width: stripSize, height: Math.round(stripSize), borderRadius: RADIUS.sm }}
              >
                {isOverflowTile && (
                  <View
                    flex={1}
                    alignItems="center"
                    justifyContent="center"
                    backgroundColor="$overlay"
                  >
                    <Text weight={700} color="$white" numberOfLines={1} adjustsFontSizeToFit>
                      +{formatCount(count - JOURNAL_STRIP_LENGTH)}
                    </Text>
                  </View>
                )}
              </AssetThumbnail>
            );
          })}
        </XStack>
      )}
    </Card>
  );
}

function LeadCaption({ asset }: { asset: AssetRef }): ReactNode {
  const labelNames = useLabelNames(useAssetRecognition(asset.id)?.labels ?? []);
  if (labelNames.length === 0) return null;
  const hasBadges = asset.isFavorite || asset.mediaType !== 'photo';
  return (
    <View
      flex={1}
      justifyContent="flex-end"
      padding="$md"
      paddingBottom={hasBadges ? '$xxl' : '$md'}
    >
      <Scrim height="45%" />
      <Text weight={600} color="$white" numberOfLines={1}>
        {labelNames.slice(0, CAPTION_LABEL_COUNT).join(' · ')}
      </Text>
    </View>
  );
}
