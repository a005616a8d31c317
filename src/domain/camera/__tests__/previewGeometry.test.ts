import { fitPreview, mapPreviewToPhoto } from '../previewGeometry';

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };
/** Near the screen's top left corner. */
const POINT = { x: 0.125, y: 0.25 };

it.each([
  [0, false, PORTRAIT, { x: 0.125, y: 0.25 }],
  [90, false, LANDSCAPE, { x: 0.75, y: 0.125 }],
  [180, false, PORTRAIT, { x: 0.875, y: 0.75 }],
  [270, false, LANDSCAPE, { x: 0.25, y: 0.875 }],
  [0, true, PORTRAIT, { x: 0.875, y: 0.25 }],
  [90, true, LANDSCAPE, { x: 0.25, y: 0.125 }],
] as const)('maps a point at rotation %d, mirrored %s', (rotation, isMirrored, photo, expected) => {
  expect(mapPreviewToPhoto(POINT, { rotation, isMirrored }, photo)).toEqual(expected);
});

it('maps into the middle of a photo that is taller than the preview', () => {
  const photo = { width: 2250, height: 4000 };

  const point = mapPreviewToPhoto({ x: 0, y: 0 }, { rotation: 0, isMirrored: false }, photo);

  expect(point).toEqual({ x: 0, y: 0.125 });
});

it('maps into the middle of a photo that is wider than the preview', () => {
  const photo = { width: 3000, height: 3000 };

  const point = mapPreviewToPhoto({ x: 0, y: 0 }, { rotation: 0, isMirrored: false }, photo);

  expect(point).toEqual({ x: 0.125, y: 0 });
});

it('gives no point when the shape of the photo contradicts the rotation', () => {
  expect(mapPreviewToPhoto(POINT, { rotation: 0, isMirrored: false }, LANDSCAPE)).toBeNull();
});

it('narrows the preview on a short screen', () => {
  expect(fitPreview({ width: 320, height: 360 })).toEqual({ width: 270, height: 360 });
});
