import * as Haptics from 'expo-haptics';
import type { PressableProps } from 'react-native';

import type { AssetRef } from '@/domain/asset';
import { useAssetLabel } from '@/hooks/useAssetLabel';
import { useAssetAt } from '@/hooks/useAssetList';
import { useLocale } from '@/i18n/LocaleProvider';
import { setAssetsSelected, useSelectionStore } from '@/store/selectionStore';

import { LONG_PRESS_DELAY_MS } from './useDragSelection';
import { useGridContext } from './useGridContext';

interface GridItem {
  asset: AssetRef | undefined;
  /** Undefined while nothing is being selected. */
  isSelected: boolean | undefined;
  pressableProps: PressableProps;
}

/** The asset at `index` of the enclosing grid, and the handlers that open or select it. */
export function useGridItem(index: number): GridItem {
  const asset = useAssetAt(useGridContext().filter, index);
  const isInDragRange = useSelectionStore(
    ({ dragRange }) =>
      dragRange !== null && index >= dragRange.firstIndex && index <= dragRange.lastIndex,
  );
  return useAssetItem(asset, isInDragRange);
}

/** The handlers that open or select an asset of the enclosing grid. */
export function useAssetItem(asset: AssetRef | undefined, isInDragRange = false): GridItem {
  const { t } = useLocale();
  const { openAsset } = useGridContext();
  const label = useAssetLabel(asset);
  const isSelected = useSelectionStore(({ isActive, assetIds }) =>
    isActive && asset ? isInDragRange || assetIds.has(asset.id) : undefined,
  );
  if (!asset)
    return { asset, isSelected, pressableProps: { accessible: false, testID: 'loading-tile' } };

  const selectAsset = (): void => {
    void Haptics.selectionAsync();
    setAssetsSelected([asset.id], true);
  };
  return {
    asset,
    isSelected,
    pressableProps: {
      testID: `tile-${asset.id}`,
      role: isSelected === undefined ? 'button' : 'checkbox',
      'aria-label': label,
      'aria-checked': isSelected,
      accessibilityActions: [{ name: 'longpress', label: t('grid.select') }],
      onAccessibilityAction: selectAsset,
      delayLongPress: LONG_PRESS_DELAY_MS,
      onLongPress: selectAsset,
      onPress: () =>
        isSelected === undefined ? openAsset(asset.id) : setAssetsSelected([asset.id], !isSelected),
    },
  };
}
