import type { AssetRef } from '../../asset';
import { applyAssetWindow, movePosition } from '../assetWindow';

function buildAssets(...ids: string[]): AssetRef[] {
  return ids.map((id) => ({ id }) as AssetRef);
}

describe('applyAssetWindow', () => {
  const position = { assets: buildAssets('a', 'b', 'c'), openAssetId: 'b' };

  it('keeps the open asset when others are inserted before it', () => {
    const window = { assets: buildAssets('x', 'y', 'a', 'b', 'c'), isAnchorListed: true };

    expect(applyAssetWindow(position, window).openAssetId).toBe('b');
  });

  it('keeps the open asset when it leaves a list that still has others', () => {
    const window = { assets: buildAssets('a', 'b'), isAnchorListed: false };

    expect(applyAssetWindow(position, window).openAssetId).toBe('b');
  });

  it('keeps the identity of an asset that has not changed', () => {
    const window = { assets: buildAssets('b', 'c', 'd'), isAnchorListed: true };

    expect(applyAssetWindow(position, window).assets[0]).toBe(position.assets[1]);
  });

  it('opens nothing when the list becomes empty', () => {
    const window = { assets: buildAssets('b'), isAnchorListed: false };

    expect(applyAssetWindow(position, window).openAssetId).toBeNull();
  });

  it('opens the next asset when the open one leaves the library', () => {
    expect(applyAssetWindow(position, null).openAssetId).toBe('c');
  });

  it('opens the previous asset when the last one leaves the library', () => {
    expect(applyAssetWindow({ ...position, openAssetId: 'c' }, null).openAssetId).toBe('b');
  });
});

describe('movePosition', () => {
  const position = { assets: buildAssets('a', 'b', 'c'), openAssetId: 'b' };

  it('moves towards the start for a negative offset', () => {
    expect(movePosition(position, -1).openAssetId).toBe('a');
  });

  it('stops at the end of the window', () => {
    expect(movePosition(position, 5).openAssetId).toBe('c');
  });
});
