import { getFitScale, type Size } from '../geometry';

/** A card has its photo's shape, so nothing is cropped. An asset without dimensions gets a square. */
export function getCardSize(asset: Size | undefined, bounds: Size): Size {
  const shape = asset && asset.width > 0 && asset.height > 0 ? asset : { width: 1, height: 1 };
  const scale = getFitScale(shape, bounds);
  return { width: shape.width * scale, height: shape.height * scale };
}
