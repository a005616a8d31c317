import type { PageName } from './samplePages';
import type { PhotoName } from './samplePhotos';
import type { SAMPLE_PLACES } from './samplePlaces';

export interface SampleDay {
  /** `[years, days]` before today. */
  age: [number, number];
  /** Defaults to home. */
  place?: keyof typeof SAMPLE_PLACES;
  album?: string;
  /** Wide shots. Crops of them fill other days in the same place. */
  photos: PhotoName[];
  /** Six frames, half a second apart: some blurred, overexposed or with closed eyes. */
  burst?: PhotoName;
  /** Three nearly equal shots, seconds apart. */
  similar?: PhotoName;
  /** Three shots of one subject, reframed each time. */
  retake?: PhotoName;
  /** Byte-identical copies of earlier wide shots, as saved from a chat. */
  copies?: PhotoName[];
  /** The poster and the duration in seconds. */
  video?: [PhotoName, number];
  pages?: PageName[];
}

const ICELAND = { place: 'reykjavik', album: 'Iceland' } as const;
const ALPS = { place: 'zermatt', album: 'Alps' } as const;
const CALIFORNIA = { place: 'sanFrancisco', album: 'California' } as const;

/** Oldest first. */
// prettier-ignore
export const SAMPLE_DAYS: SampleDay[] = [
  { age: [5, 140], place: 'rome', photos: ['cliffVillage', 'cape', 'slopes'] },
  { age: [5, 0], photos: ['clearing', 'grass'] },
  { age: [4, 201], place: 'newYork', photos: ['plaza', 'harbor'], similar: 'bridge' },
  { age: [4, 200], place: 'newYork', photos: ['nightSkyline', 'clouds'], video: ['bridge', 48] },
  { age: [3, 95], place: 'london', photos: ['meadow', 'mirrorLake', 'haze'] },
  { age: [3, 0], photos: ['sofaPlay', 'reading'], video: ['sofaPlay', 312] },
  { age: [2, 182], ...CALIFORNIA, photos: ['halfDome', 'nightFalls', 'tent'], retake: 'viewpoint', pages: ['trail'] },
  { age: [2, 181], ...CALIFORNIA, photos: ['forestDeer', 'redCliff', 'greenStars'], video: ['redCliff', 127] },
  { age: [2, 180], ...CALIFORNIA, photos: ['summit', 'boardwalk', 'silhouette'] },
  { age: [2, 60], photos: ['packing', 'floorRest', 'diningRoom'], similar: 'boxes', pages: ['movingChat', 'leaseFirstPage', 'leaseSecondPage'] },
  { age: [2, 0], photos: ['coffee', 'yoga'] },
  { age: [1, 255], place: 'shanghai', photos: ['towers', 'avenue', 'curvedRoof'], pages: ['exitSign', 'trainTicket'] },
  { age: [1, 254], place: 'hangzhou', photos: ['island', 'palms'], pages: ['menu', 'familyChat'] },
  { age: [1, 252], place: 'kyoto', photos: ['deer', 'redSky'], retake: 'pavilion', video: ['pavilion', 22] },
  { age: [1, 110], place: 'frankfurt', photos: ['duskSkyline', 'conference', 'lounge', 'charts'] },
  { age: [1, 1], ...ALPS, photos: ['glacier', 'violetPeaks', 'nightPeak'], pages: ['weather'] },
  { age: [1, 0], ...ALPS, photos: ['snowHike', 'goldenValley', 'torch'], similar: 'greenLake', video: ['snowHike', 605] },
  { age: [0, 210], photos: ['officeDesk', 'sofaMeeting', 'beardedMan', 'glasses'], pages: ['recipe'] },
  { age: [0, 152], place: 'lisbon', photos: ['coast', 'shoes'], pages: ['hotel'] },
  { age: [0, 151], place: 'lagos', photos: ['beach', 'boats', 'reef'], video: ['beach', 95], pages: ['wifiCard'] },
  { age: [0, 75], photos: ['laptop', 'notebook', 'homeOffice'], copies: ['cliffVillage', 'deer'] },
  { age: [0, 44], photos: ['ridge', 'hiker'], burst: 'bicycle', video: ['bicycle', 14] },
  { age: [0, 19], ...ICELAND, photos: ['canyon', 'gravelRoad', 'milkyWay'], pages: ['boardingPass'] },
  { age: [0, 18], ...ICELAND, photos: ['iceCave', 'wreck'], burst: 'puffin', video: ['canyon', 184] },
  { age: [0, 17], ...ICELAND, photos: ['iceWalk'], copies: ['beach'] },
  { age: [0, 6], photos: ['library', 'curlyHair'], similar: 'cafe', pages: ['receipt', 'parcel'], copies: ['deer'] },
  { age: [0, 1], photos: ['grandfather', 'flying'], burst: 'family', video: ['flying', 36] },
  { age: [0, 0], photos: ['dog', 'rooftops', 'cat'], pages: ['dinnerChat'] },
];
