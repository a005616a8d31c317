import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Scrim, Text, Touchable } from '@/components/ui';
import { pickCoverAssets } from '@/domain/grid/coverAssets';
import type { GridSection } from '@/domain/grid/gridLayout';
import { CARD_GAP, CARD_MARGIN, TILE_GAP } from '@/domain/grid/gridMetrics';
import { useGridContext } from '@/hooks/grid/useGridContext';
import { usePeriodAssets } from '@/hooks/grid/usePeriodAssets';
import { useLocale } from '@/i18n/LocaleProvider';

import { AssetImage } from '../AssetImage';

export function YearCard({ section }: { section: GridSection }): ReactNode {
  const { t } = useLocale();
  const { openYear } = useGridContext();
  const covers = pickCoverAssets(usePeriodAssets(section.period), 3);
  const sideCount = Math.min(section.count - 1, 2);
  const countText = t('common.itemCount', { count: section.count });
  return (
    <Touchable
      label={`${section.period}, ${countText}`}
      onPress={() => openYear(section.startIndex)}
      flex={1}
      flexDirection="row"
      gap={TILE_GAP}
      marginHorizontal={CARD_MARGIN}
      marginBottom={CARD_GAP}
      borderRadius="$hero"
      overflow="hidden"
    >
      <View flex={2} padding="$lg" justifyContent="flex-end">
        <AssetImage
          assetId={covers[0]?.id}
          version={covers[0]?.modifiedAt}
          size="full"
          style={StyleSheet.absoluteFill}
        />
        <Scrim height="65%" />
        <Text variant="display" color="$white">
          {section.period}
        </Text>
        <Text variant="label" weight={500} color="$white">
          {countText}
        </Text>
      </View>
      {sideCount > 0 && (
        <YStack width="33%" gap={TILE_GAP}>
          <AssetImage assetId={covers[1]?.id} version={covers[1]?.modifiedAt} style={{ flex: 1 }} />
          {sideCount > 1 && (
            <AssetImage
              assetId={covers[2]?.id}
              version={covers[2]?.modifiedAt}
              style={{ flex: 1 }}
            />
          )}
        </YStack>
      )}
    </Touchable>
  );
}
