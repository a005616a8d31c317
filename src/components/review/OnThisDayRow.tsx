import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { AssetImage } from '@/components/assets/AssetImage';
import { Badge, Scrim, Text, Touchable } from '@/components/ui';
import { getMemories, type Memory } from '@/database/review/memoryRepository';
import { getYear } from '@/domain/day';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useListOverscan } from '@/hooks/useListOverscan';
import { useToday } from '@/hooks/useToday';
import { useLocale } from '@/i18n/LocaleProvider';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';

const MIN_CARD_WIDTH = 158;
const CARD_GAP = SPACE.sm;

/** Draws nothing unless an earlier year has photos for today. */
export const OnThisDayRow = memo(function OnThisDayRow(): ReactNode {
  const today = useToday();
  const { width } = useWindowDimensions();
  const overscanProps = useListOverscan();
  const { data: memories = [] } = useDatabaseQuery({
    queryKey: ['memories', today],
    topics: ['assets', 'pending', 'analysis'],
    load: (database) => getMemories(database, today),
  });
  if (memories.length === 0) return null;

  const sharedWidth = (width - 2 * SCREEN_GUTTER + CARD_GAP) / memories.length - CARD_GAP;
  return (
    <FlatList
      horizontal
      data={memories}
      keyExtractor={({ day }) => day}
      initialNumToRender={Math.ceil(width / MIN_CARD_WIDTH)}
      {...overscanProps}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.cards}
      renderItem={({ item: memory }) => (
        <MemoryCard
          memory={memory}
          yearCount={Number(getYear(today)) - Number(getYear(memory.day))}
          width={Math.max(MIN_CARD_WIDTH, sharedWidth)}
        />
      )}
    />
  );
});

interface MemoryCardProps {
  memory: Memory;
  yearCount: number;
  width: number;
}

const MemoryCard = memo(function MemoryCard({
  memory,
  yearCount,
  width,
}: MemoryCardProps): ReactNode {
  const { t, formatDate } = useLocale();
  const { openAssetList } = useAssetNavigation();
  return (
    <Touchable
      onPress={() => openAssetList(memory.filter, formatDate(memory.day, 'longDate'))}
      width={width}
      minHeight={132}
      padding="$md"
      borderRadius="$hero"
      overflow="hidden"
    >
      <AssetImage assetId={memory.coverId} size="full" style={StyleSheet.absoluteFill} />
      <Scrim height="70%" />
      <Badge title={t('review.onThisDay')} marginBottom="auto" />
      <Text weight={700} color="$white" numberOfLines={1}>
        {t('review.yearsAgo', { count: yearCount })}
      </Text>
      <Text variant="caption" weight={500} color="$white" numberOfLines={1}>
        {getYear(memory.day)} · {t('common.itemCount', { count: memory.count })}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  cards: { gap: CARD_GAP, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACE.md },
});
