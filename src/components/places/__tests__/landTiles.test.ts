import type { Coordinates } from '@/domain/places/geoKey';
import { projectCoordinates } from '@/domain/places/mercator';

import { getTileContent, getVisibleTiles, type TileAddress } from '../landTiles';

function getTileAt(coordinates: Coordinates, level: number): TileAddress {
  const { x, y } = projectCoordinates(coordinates);
  return { level, column: Math.floor(x * 2 ** level), row: Math.floor(y * 2 ** level) };
}

it.each([
  ['the Sahara', 23, 10, 'land'],
  ['Siberia', 66, 110, 'land'],
  ['Antarctica', -82, 60, 'land'],
  ['the Atlantic', 30, -40, 'water'],
  ['the Caspian Sea', 39, 51, 'water'],
  ['the Indian Ocean at the latitude of Fiji', -16.5, 80, 'water'],
  ['Chukotka, east of the antimeridian', 67, -176.5, 'land'],
  ['Lisbon', 38.72, -9.14, 'coast'],
])('draws %s (%p, %p) as %s', (_name, lat, lon, expected) => {
  expect(getTileContent(getTileAt({ lat, lon }, 9)).kind).toBe(expected);
});

it('repeats the world beyond the antimeridian', () => {
  expect(getTileContent({ level: 2, column: -3, row: 1 })).toEqual(
    getTileContent({ level: 2, column: 1, row: 1 }),
  );
});

it.each([1, 5, 14])('covers a phone with a bounded number of tiles at zoom %i', (zoom) => {
  const frame = { width: 390, height: 844, topInset: 0, bottomInset: 0 };

  expect(getVisibleTiles({ x: 0.5, y: 0.5, zoom }, frame)).toHaveLength(16);
});
