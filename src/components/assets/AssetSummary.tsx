import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS, SPACE } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { AssetImage } from './AssetImage';

/** One line about an asset: thumbnail, kind, date, marks and size. Undefined shows a placeholder. */
export function AssetSummary({ asset }: { asset: AssetRef | undefined }): ReactNode {
  const { t, formatDate, formatDuration, formatBytes } = useLocale();
  return (
    <View style={styles.row}>
      <AssetImage
        assetId={asset?.id}
        version={asset?.modifiedAt}
        style={[styles.thumbnail, asset?.isPending && styles.dimmed]}
      />
      {asset && (
        <>
          <View style={styles.titles}>
            <Text weight={500} numberOfLines={1} maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}>
              {t(`common.kind.${asset.kind}`)}
              {asset.duration ? ` · ${formatDuration(asset.duration)}` : ''}
            </Text>
            <Text
              variant="label"
              color={asset.isPending ? '$dangerText' : '$textHint'}
              numberOfLines={1}
              maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
            >
              {asset.isPending ? t('grid.pendingMark') : formatDate(asset.day, 'shortDate')}
            </Text>
          </View>
          {asset.isFavorite && <Icon name="heart" size={16} color="$accentText" />}
          {asset.isPending && <Icon name="trash" size={16} color="$dangerText" />}
          <Text variant="label" weight={700} maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}>
            {formatBytes(asset.fileSize)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.sm },
  dimmed: { opacity: 0.5 },
  titles: { flex: 1 },
});
