import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetImage } from '@/components/assets/AssetImage';
import { Scrim, SectionTitle, Skeleton, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';
import type { SearchTile } from '@/services/search/searchTiles';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

const COLUMN_COUNT = 3;

interface SearchTileGridProps {
  title: string;
  tiles: readonly SearchTile[];
  onSearch(query: string): void;
}

export function SearchTileGrid({ title, tiles, onSearch }: SearchTileGridProps): ReactNode {
  if (tiles.length === 0) return null;
  return (
    <YStack gap="$sm">
      <SectionTitle title={title} />
      {chunk(tiles, COLUMN_COUNT).map((row, rowIndex) => (
        <TileRow
          key={rowIndex}
          cells={row.map((tile) => (
            <Tile key={tile.name} tile={tile} onPress={() => onSearch(tile.name)} />
          ))}
        />
      ))}
    </YStack>
  );
}

export function SearchTileSkeleton(): ReactNode {
  const { t } = useLocale();
  const cells = range(COLUMN_COUNT).map((index) => (
    <Skeleton key={index} flex={1} borderRadius="$card" />
  ));
  return (
    <YStack gap="$sm" aria-label={t('common.loading')}>
      <Skeleton width={140} height={20} marginTop="$md" />
      <TileRow cells={cells} />
      <TileRow cells={cells} />
    </YStack>
  );
}

function TileRow({ cells }: { cells: readonly ReactNode[] }): ReactNode {
  return (
    <XStack gap="$sm">
      {range(COLUMN_COUNT).map((index) => (
        <View key={index} flex={1} flexBasis={0} aspectRatio={1}>
          {cells[index]}
        </View>
      ))}
    </XStack>
  );
}

function Tile({ tile, onPress }: { tile: SearchTile; onPress(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <Touchable
      label={t('search.searchFor', { query: tile.name })}
      onPress={onPress}
      flex={1}
      justifyContent="flex-end"
      overflow="hidden"
      borderRadius="$card"
    >
      <AssetImage
        assetId={tile.cover.id}
        version={tile.cover.modifiedAt}
        style={StyleSheet.absoluteFill}
      />
      <Scrim height="60%" />
      <View paddingHorizontal={10} paddingBottom="$sm">
        <Text
          variant="label"
          weight={600}
          color="$white"
          numberOfLines={2}
          maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
        >
          {tile.name}
        </Text>
      </View>
    </Touchable>
  );
}
