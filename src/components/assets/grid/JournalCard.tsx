import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';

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
import { useSectionSelection } from '@/hooks/grid/useSectionSelection';
import { useDayCity } from '@/hooks/places/usePlaceName';
import { useLabelNames } from '@/hooks/search/useLabelNames';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { AssetThumbnail } from '../AssetThumbnail';
import { JournalPicture } from './JournalPicture';
import { SelectionMark } from './SelectionMark';

const CAPTION_LABEL_COUNT = 3;

export function JournalCard({
  section,
  width,
}: {
  section: GridSection;
  width: number;
}): ReactNode {
  const { t, formatDate, formatCount } = useLocale();
  const { filter } = useGridContext();
  const { isSelecting, isSelected, toggleSection } = useSectionSelection(section);
  const { openAssetList } = useAssetNavigation();
  const { period: day, count } = section;
  const city = useDayCity(filter, day);
  const [lead, ...stripAssets] = pickCoverAssets(usePeriodAssets(day), 1 + JOURNAL_STRIP_LENGTH);
  const { leadHeight, stripSize } = getJournalSizes(width);
  const stripStyle = { width: stripSize, height: Math.round(stripSize), borderRadius: RADIUS.sm };
  const hasOverflow = count > 1 + JOURNAL_STRIP_LENGTH;
  const stripPictureCount = hasOverflow ? JOURNAL_STRIP_LENGTH - 1 : count - 1;
  const title = formatDate(day, 'longDate');
  const details = [formatDate(day, 'weekday'), city, t('common.itemCount', { count })];
  const selectDayLabel = t('grid.selectSection', { title });

  // Opening the day would end the selection.
  function handleDayPress(): void {
    if (isSelecting) toggleSection();
    else openAssetList(narrowToPeriod(filter, day), title);
  }

  return (
    <Card
      flex={1}
      marginHorizontal={CARD_MARGIN}
      marginBottom={CARD_GAP}
      padding={JOURNAL_PADDING}
      paddingTop={0}
    >
      <Touchable
        {...(isSelecting && { role: 'checkbox', label: selectDayLabel, isChecked: isSelected })}
        onPress={handleDayPress}
        onLongPress={toggleSection}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap={10}
      >
        <View width={3} height={36} marginLeft={2} borderRadius="$full" backgroundColor="$accent" />
        <YStack flex={1}>
          <Text weight={700} numberOfLines={1}>
            {title}
          </Text>
          <Text
            variant="label"
            color="$textHint"
            numberOfLines={1}
            maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
          >
            {details.filter(Boolean).join(' · ')}
          </Text>
        </YStack>
        {isSelecting && <SelectionMark isSelected={isSelected} />}
      </Touchable>
      <JournalPicture
        asset={lead}
        size="full"
        style={{ height: leadHeight, borderRadius: RADIUS.md }}
      >
        {lead && <LeadCaption asset={lead} />}
      </JournalPicture>
      {count > 1 && (
        <XStack gap={JOURNAL_STRIP_GAP} marginTop={JOURNAL_STRIP_GAP}>
          {range(stripPictureCount).map((index) => (
            <JournalPicture key={index} asset={stripAssets[index]} style={stripStyle} />
          ))}
          {hasOverflow && (
            <AssetThumbnail
              asset={stripAssets[stripPictureCount]}
              label={isSelecting ? selectDayLabel : t('grid.showAll', { count })}
              onPress={handleDayPress}
              style={stripStyle}
            >
              <View flex={1} alignItems="center" justifyContent="center" backgroundColor="$overlay">
                <Text weight={700} color="$white" numberOfLines={1} adjustsFontSizeToFit>
                  +{formatCount(count - JOURNAL_STRIP_LENGTH)}
                </Text>
              </View>
            </AssetThumbnail>
          )}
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
