import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AssetThumbnail } from '@/components/assets/AssetThumbnail';
import { Badge, Button, IconButton, Text } from '@/components/ui';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { ReasonLabel } from './ReasonLabel';
import type { MembersProps } from './SimilarMembers';

const MAX_ROW_COUNT = 5;

/** Copies look alike, so each row shows what tells them apart: the name and the date. */
export function DuplicateMembers({ group, onOpen, onChoosePick }: MembersProps): ReactNode {
  const { t, formatDate } = useLocale();
  const { openAssetList } = useAssetNavigation();
  const { assetIds, bestId, members } = group;

  function openAllCopies(): void {
    openAssetList({ ids: assetIds }, t('similar.groupTitle.duplicate', { count: assetIds.length }));
  }

  return (
    <>
      {members.slice(0, MAX_ROW_COUNT).map(({ asset, reasons }) => (
        <XStack key={asset.id} gap="$md" alignItems="center">
          <AssetThumbnail asset={asset} onPress={onOpen} style={styles.thumbnail} />
          <YStack flex={1}>
            <Text
              variant="label"
              weight={600}
              numberOfLines={1}
              ellipsizeMode="middle"
              maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
            >
              {asset.filename}
            </Text>
            <Text variant="label" color="$textHint" maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}>
              {formatDate(asset.day, 'shortDate')}
            </Text>
            <ReasonLabel reasons={reasons} />
          </YStack>
          {asset.id === bestId ? (
            <Badge tone="pick" icon="checkmark" title={t('similar.keep')} alignSelf="center" />
          ) : (
            <IconButton
              icon="ellipse-outline"
              color="$textHint"
              label={t('similar.keepCopy', { filename: asset.filename })}
              onPress={() => onChoosePick(asset.id)}
            />
          )}
        </XStack>
      ))}
      {members.length > MAX_ROW_COUNT && (
        <Button
          variant="link"
          size="small"
          title={t('grid.showAll', { count: members.length })}
          onPress={openAllCopies}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72, borderRadius: RADIUS.md } });
