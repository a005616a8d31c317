export interface Coordinates {
  lat: number;
  lon: number;
}

/** Returns null for `(0, 0)`, which cameras write without a fix, and for values off the globe. */
export function toValidCoordinates(lat: number | null, lon: number | null): Coordinates | null {
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

/** Coordinates rounded to 2 decimal places, as `lat,lon`. */
export function getGeoKey({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)},${formatDegrees(lon)}`;
}

export function parseGeoKey(geoKey: string): Coordinates {
  const [lat, lon] = geoKey.split(',');
  return { lat: Number(lat), lon: Number(lon) };
}

function formatDegrees(degrees: number): string {
  const text = degrees.toFixed(2);
  return text === '-0.00' ? '0.00' : text;
}
