import { getGeoKey, type Coordinates } from '../geoKey';
import {
  findZoomAnchor,
  zoomAround,
  fitCamera,
  getEnclosingBounds,
  getScreenPosition,
  getWorldPoint,
} from '../mapCamera';
import { projectCoordinates, unprojectPoint } from '../mercator';
import { createPinIndex } from '../pinIndex';
import type { GeoTotal } from '../place';

const FRAME = { width: 390, height: 844, topInset: 44, bottomInset: 400 };
const LIMITS = { minZoom: 0, maxZoom: 18, maxFitZoom: 12 };

function buildTotal(point: Coordinates, count = 1): GeoTotal {
  return { ...point, geoKey: getGeoKey(point), count };
}

const PARIS = buildTotal({ lat: 48.86, lon: 2.35 }, 5);
const ROME = buildTotal({ lat: 41.9, lon: 12.5 });
const TOKYO = buildTotal({ lat: 35.68, lon: 139.65 });
const FIJI = [buildTotal({ lat: -17, lon: 179.9 }), buildTotal({ lat: -17, lon: -179.9 })];

describe('at the antimeridian', () => {
  it('encloses (-17, 179.9) and (-17, -179.9) in a view 0.2° wide', () => {
    const [west, , east] = getEnclosingBounds(FIJI);

    expect(west).toBe(179.9);
    expect(east - west).toBeCloseTo(0.2);
  });

  it('merges both sides into one pin when zoomed out', () => {
    expect(createPinIndex(FIJI).getPins([150, -40, 210, 0], 3)).toMatchObject([{ count: 2 }]);
  });

  it('shows both pins in a view that crosses it', () => {
    const pins = createPinIndex(FIJI).getPins([179.5, -18, 180.5, -16], 11);

    expect(pins.map(({ lon }) => lon.toFixed(1))).toEqual(['179.9', '-179.9']);
  });
});

describe('fitCamera', () => {
  it('puts every point between the insets', () => {
    const camera = fitCamera([PARIS, ROME], FRAME, LIMITS);

    const [paris, rome] = [PARIS, ROME].map((point) =>
      getScreenPosition(projectCoordinates(point), camera, FRAME),
    );

    expect(paris?.x).toBeCloseTo(52);
    expect(rome?.x).toBeCloseTo(338);
    expect(paris?.y).toBeGreaterThan(96);
    expect(rome?.y).toBeLessThan(392);
  });

  it('stops at maxFitZoom for a single point', () => {
    expect(fitCamera([PARIS], FRAME, LIMITS).zoom).toBe(12);
  });

  it('fits the area with the most assets when minZoom cannot show everything', () => {
    const camera = fitCamera([PARIS, ROME, TOKYO], FRAME, { ...LIMITS, minZoom: 3 });

    expect(unprojectPoint(camera).lon).toBeCloseTo(7.425);
  });
});

it('maps the middle of the uncovered area to the camera', () => {
  expect(getWorldPoint({ x: 195, y: 244 }, { x: 0.3, y: 0.4, zoom: 5 }, FRAME)).toEqual({
    x: 0.3,
    y: 0.4,
  });
});

it('takes a cluster’s cover and position from its largest key', () => {
  const pins = createPinIndex([ROME, PARIS]).getPins([-180, -85, 180, 85], 1);

  expect(pins).toMatchObject([{ coverGeoKey: '48.86,2.35', lat: 48.86, lon: 2.35, count: 6 }]);
});

it('keeps a pin at its screen position when the zoom buttons are used', () => {
  const camera = fitCamera([PARIS, ROME], FRAME, LIMITS);

  const zoomed = zoomAround(camera, findZoomAnchor([PARIS], camera, FRAME), 10);

  expect(getScreenPosition(projectCoordinates(PARIS), zoomed, FRAME).x).toBeCloseTo(52);
});
