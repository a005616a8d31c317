import { clamp } from 'es-toolkit/math/clamp';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { AssetRef } from '../asset';

/** The part of a list around one asset, the anchor. */
export interface AssetWindow {
  /** In list order. Holds the anchor even after it stops matching the list's filter. */
  assets: readonly AssetRef[];
  isAnchorListed: boolean;
}

export interface ViewerPosition {
  assets: readonly AssetRef[];
  /** Null when nothing is left to show. */
  openAssetId: string | null;
}

/** `window` is anchored at the open asset, and is null when that has left the library. */
export function applyAssetWindow(
  position: ViewerPosition,
  window: AssetWindow | null,
): ViewerPosition {
  if (!window) return removeOpenAsset(position);
  const isListEmpty = !window.isAnchorListed && window.assets.length === 1;
  // An unchanged asset keeps its identity, so that its page and its frame do not render again.
  const assets = window.assets.map((asset) => {
    const previousAsset = position.assets.find(({ id }) => id === asset.id);
    return previousAsset && isEqual(previousAsset, asset) ? previousAsset : asset;
  });
  return { assets, openAssetId: isListEmpty ? null : position.openAssetId };
}

/** Stops at either end of the window. */
export function movePosition(position: ViewerPosition, offset: number): ViewerPosition {
  const { assets, openAssetId } = position;
  const index = assets.findIndex(({ id }) => id === openAssetId);
  const target = assets[clamp(index + offset, 0, assets.length - 1)];
  return index === -1 || !target ? position : { assets, openAssetId: target.id };
}

function removeOpenAsset({ assets, openAssetId }: ViewerPosition): ViewerPosition {
  const index = assets.findIndex(({ id }) => id === openAssetId);
  const successor = assets[index + 1] ?? assets[index - 1];
  return {
    assets: assets.filter(({ id }) => id !== openAssetId),
    openAssetId: successor?.id ?? null,
  };
}
