import { View } from '@tamagui/core';
import type { ReactNode } from 'react';

import { Icon, ListGroup, ListRow, Touchable, type IconName } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLocale } from '@/i18n/LocaleProvider';

const MENU_WIDTH = 250;

interface MoreMenuProps {
  asset: AssetRef;
  top: number;
  isZoomed: boolean;
  onToggleZoom(): void;
  onAddToAlbum(): void;
  onClose(): void;
}

/** Not a `Sheet`, because iOS cannot present the album sheet while another modal is closing. */
export function MoreMenu({
  asset,
  top,
  isZoomed,
  onToggleZoom,
  onAddToAlbum,
  onClose,
}: MoreMenuProps): ReactNode {
  const { t, formatDate } = useLocale();
  const { openAssetList } = useAssetNavigation();
  const { day } = asset;
  useBackHandler(true, onClose);

  function renderItem(title: string, icon: IconName, onSelect: () => void): ReactNode {
    return (
      <ListRow
        title={title}
        trailing={<Icon name={icon} size={20} />}
        onPress={() => {
          onClose();
          onSelect();
        }}
      />
    );
  }

  return (
    <View position="absolute" inset={0} aria-modal onAccessibilityEscape={onClose}>
      <Touchable flex={1} label={t('common.close')} onPress={onClose} />
      <View position="absolute" top={top} right="$md" width={MENU_WIDTH}>
        <ListGroup>
          {renderItem(t('viewer.addToAlbum'), 'albums-outline', onAddToAlbum)}
          {renderItem(t('viewer.showDay'), 'calendar-outline', () =>
            openAssetList({ fromDay: day, toDay: day }, formatDate(day, 'longDate')),
          )}
          {asset.mediaType !== 'video' &&
            (isZoomed
              ? renderItem(t('viewer.zoomOut'), 'contract-outline', onToggleZoom)
              : renderItem(t('viewer.zoomIn'), 'expand-outline', onToggleZoom))}
        </ListGroup>
      </View>
    </View>
  );
}
