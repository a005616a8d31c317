import { XStack } from '@tamagui/stacks';
import { memo, type ReactNode } from 'react';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useAction } from '@/hooks/useAction';
import { useAssetActions } from '@/hooks/useAssetActions';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { TOOLBAR_HEIGHT } from './viewerState';

export const ViewerToolbar = memo(function ViewerToolbar({
  asset,
  onInfo,
}: {
  asset: AssetRef;
  onInfo(): void;
}): ReactNode {
  const { t } = useLocale();
  const { photoLibrary } = useServices();
  const { queueWithoutUndo, restorePending, setFavorite } = useAssetActions();
  const runAction = useAction();
  const { id, isFavorite, isPending } = asset;
  return (
    <XStack minHeight={TOOLBAR_HEIGHT} paddingHorizontal="$xs">
      <ToolbarButton
        icon="share-outline"
        title={t('viewer.share')}
        onPress={() => runAction(() => photoLibrary.shareAsset(id), t('viewer.shareError'))}
      />
      <ToolbarButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        title={t('viewer.favorite')}
        label={isFavorite ? t('viewer.unfavorite') : undefined}
        isAccented={isFavorite}
        onPress={() => setFavorite([id], !isFavorite)}
      />
      <ToolbarButton icon="information-circle-outline" title={t('viewer.info')} onPress={onInfo} />
      <ToolbarButton
        icon={isPending ? 'arrow-undo-outline' : 'trash-outline'}
        title={t(isPending ? 'viewer.restore' : 'viewer.queue')}
        label={isPending ? undefined : t('viewer.queueLabel')}
        isAccented={isPending}
        onPress={() => (isPending ? restorePending([id]) : queueWithoutUndo([id], 'manual'))}
      />
    </XStack>
  );
});

interface ToolbarButtonProps {
  icon: IconName;
  title: string;
  label?: string;
  isAccented?: boolean;
  onPress(): void;
}

function ToolbarButton({
  icon,
  title,
  label = title,
  isAccented,
  onPress,
}: ToolbarButtonProps): ReactNode {
  const color = isAccented ? '$accentText' : '$text';
  return (
    <Touchable
      label={label}
      flex={1}
      gap={2}
      alignItems="center"
      justifyContent="center"
      onPress={onPress}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="caption"
        weight={500}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
      >
        {title}
      </Text>
    </Touchable>
  );
}
