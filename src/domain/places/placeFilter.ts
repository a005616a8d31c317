export interface PlaceFilter {
  geoKeys: readonly string[];
}
