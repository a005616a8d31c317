import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Icon, Scrim, Text, Touchable } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useAssetActions } from '@/hooks/useAssetActions';
import { useAssetLabel } from '@/hooks/useAssetLabel';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSelectionStore } from '@/store/selectionStore';

/** The file size and a restore button. The picture is not dimmed, unlike in other grids. */
export function PendingTileOverlay({ asset }: { asset: AssetRef }): ReactNode {
  const { t, formatBytes } = useLocale();
  const { restorePending } = useAssetActions();
  const name = useAssetLabel({ ...asset, isPending: false }) ?? asset.filename;
  const isSelecting = useSelectionStore((selection) => selection.isActive);
  return (
    <>
      <Scrim height={40} />
      <XStack
        position="absolute"
        left={6}
        right={6}
        bottom={5}
        gap="$xs"
        alignItems="center"
        pointerEvents="none"
      >
        {asset.isFavorite && <Icon name="heart" size={15} color="$white" />}
        {asset.mediaType === 'video' && <Icon name="videocam" size={15} color="$white" />}
        <Text
          variant="caption"
          weight={600}
          color="$white"
          flex={1}
          textAlign="right"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {formatBytes(asset.fileSize)}
        </Text>
      </XStack>
      {!isSelecting && (
        <Touchable
          label={t('pending.restoreItem', { name })}
          onPress={() => restorePending([asset.id])}
          position="absolute"
          top={0}
          right={0}
          width="$touch"
          height="$touch"
          alignItems="center"
          justifyContent="center"
        >
          <View
            width={28}
            height={28}
            alignItems="center"
            justifyContent="center"
            borderRadius="$full"
            backgroundColor="$overlay"
          >
            <Icon name="arrow-undo" size={16} color="$white" />
          </View>
        </Touchable>
      )}
    </>
  );
}
