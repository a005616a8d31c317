import type { Lens } from '@/platform/CameraServices';

import type { DevContext } from '../../DevContext';
import { FRAME, SampleScene } from './SampleScene';

const SEARCHED_ASSET_COUNT = 500;
const SUN_RADIUS = 90;

/** The back lens sees a subject with the labels in `sceneName`, and the front lens a face. */
export async function loadSampleScene(
  { photoLibrary, getEntryRecognition }: DevContext,
  canvas: HTMLCanvasElement,
  lens: Lens,
  sceneName: string,
): Promise<SampleScene> {
  const { assets } = await photoLibrary.listAssets(null, SEARCHED_ASSET_COUNT);
  const asset = assets.find(({ id }) => {
    const { faces, labels, salientBox } = getEntryRecognition(id);
    if (lens === 'front') return faces.length === 1 && labels.includes('Desk');
    return salientBox !== null && sceneName.split(',').every((label) => labels.includes(label));
  });
  if (!asset) return drawSunScene(canvas, lens);
  const response = await fetch(photoLibrary.getImageUri(asset.id, 'full'));
  const image = await createImageBitmap(await response.blob());
  return new SampleScene(canvas, image, getEntryRecognition(asset.id), lens);
}

/** For a library without a matching photo, such as an empty one. */
function drawSunScene(canvas: HTMLCanvasElement, lens: Lens): SampleScene {
  const { width, height } = FRAME;
  const drawing = new OffscreenCanvas(width, height);
  const context = drawing.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2D context');
  context.fillStyle = 'lightskyblue';
  context.fillRect(0, 0, width, height);
  context.fillStyle = 'seagreen';
  context.fillRect(0, (2 * height) / 3, width, height);
  context.fillStyle = 'gold';
  context.arc(width / 2, height / 2, SUN_RADIUS, 0, 2 * Math.PI);
  context.fill();
  const salientBox = { x: 0.4, y: 0.4, width: 0.2, height: 0.2 };
  const recognition = { labels: [], textBlocks: [], faces: [], salientBox };
  return new SampleScene(canvas, drawing.transferToImageBitmap(), recognition, lens);
}
