import { findTextBlockAt, getImageFrame } from '../imageGeometry';

const VIEWPORT = { width: 400, height: 800 };
const LANDSCAPE = { width: 4000, height: 2000 };
const TITLE = { text: 'Title', box: { x: 0.1, y: 0.1, width: 0.3, height: 0.1 } };
const SUBTITLE = { text: 'Subtitle', box: { x: 0.1, y: 0.25, width: 0.3, height: 0.1 } };

describe('getImageFrame', () => {
  it('letterboxes a wide image', () => {
    expect(getImageFrame(LANDSCAPE, VIEWPORT)).toEqual({ x: 0, y: 300, width: 400, height: 200 });
  });

  it('pillarboxes a tall image', () => {
    const frame = getImageFrame({ width: 400, height: 3200 }, VIEWPORT);

    expect(frame).toEqual({ x: 150, y: 0, width: 100, height: 800 });
  });

  it('fills the viewport when the image has zero dimensions', () => {
    expect(getImageFrame({ width: 0, height: 0 }, VIEWPORT)).toEqual({ x: 0, y: 0, ...VIEWPORT });
  });

  it('scales about the centre before it translates', () => {
    const frame = getImageFrame(LANDSCAPE, VIEWPORT, { scale: 2, translateX: 50, translateY: -20 });

    expect(frame).toEqual({ x: -150, y: 180, width: 800, height: 400 });
  });
});

describe('findTextBlockAt', () => {
  const frame = getImageFrame(LANDSCAPE, VIEWPORT);
  const zoomedFrame = getImageFrame(LANDSCAPE, VIEWPORT, {
    scale: 3,
    translateX: 400,
    translateY: 200,
  });

  it('finds a block in a letterboxed image', () => {
    expect(findTextBlockAt({ x: 100, y: 330 }, frame, [TITLE])).toBe(TITLE);
  });

  it('finds nothing in the letterbox', () => {
    expect(findTextBlockAt({ x: 100, y: 120 }, frame, [TITLE])).toBeUndefined();
  });

  it('finds a block where zooming has moved it', () => {
    expect(findTextBlockAt({ x: 300, y: 390 }, zoomedFrame, [TITLE])).toBe(TITLE);
  });

  it('finds nothing where the block was before zooming', () => {
    expect(findTextBlockAt({ x: 100, y: 330 }, zoomedFrame, [TITLE])).toBeUndefined();
  });

  it('prefers the nearer block when the point is between two lines', () => {
    expect(findTextBlockAt({ x: 100, y: 347 }, frame, [TITLE, SUBTITLE])).toBe(SUBTITLE);
  });
});
