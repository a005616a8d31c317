import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useGridItem } from '@/hooks/grid/useGridItem';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS, SCREEN_GUTTER, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { AssetImage } from '../AssetImage';
import { SelectionMark } from './SelectionMark';

export function ListItem({ index }: { index: number }): ReactNode {
  const { t, formatDate, formatTime, formatDuration, formatBytes } = useLocale();
  const { fill } = useColors();
  const { asset, isSelected, pressableProps } = useGridItem(index);
  return (
    <Pressable
      {...pressableProps}
      style={({ pressed }) => [styles.row, { borderColor: fill }, pressed && styles.pressed]}
    >
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <AssetImage
        assetId={asset?.id}
        version={asset?.modifiedAt}
        style={[styles.thumbnail, asset?.isPending && styles.pressed]}
      />
      {asset && (
        <>
          <View style={styles.titles}>
            <Text weight={500} numberOfLines={1}>
              {t(`common.kind.${asset.kind}`)}
              {asset.duration ? ` · ${formatDuration(asset.duration)}` : ''}
            </Text>
            <Text
              variant="label"
              color={asset.isPending ? '$dangerText' : '$textHint'}
              numberOfLines={1}
            >
              {asset.isPending
                ? t('grid.pendingMark')
                : `${formatDate(asset.day, 'shortDate')} · ${formatTime(asset.createdAt)}`}
            </Text>
          </View>
          {asset.isFavorite && <Icon name="heart" size={16} color="$accentText" />}
          {asset.isPending && <Icon name="trash" size={16} color="$dangerText" />}
          <Text variant="label" weight={700}>
            {formatBytes(asset.fileSize)}
          </Text>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SCREEN_GUTTER,
    borderBottomWidth: 1,
  },
  pressed: { opacity: 0.5 },
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.sm },
  titles: { flex: 1 },
});
