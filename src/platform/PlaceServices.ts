export interface PlaceServices {}
