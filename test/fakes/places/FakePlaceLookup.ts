import { delay } from 'es-toolkit';

import type { Place } from '@/domain/places/place';
import type { LookupPermission, PlaceLookup } from '@/platform/PlaceServices';

import { findNearbyPlace, KNOWN_CITIES } from './knownCities';

/** Answers with one of `KNOWN_CITIES`, or with null when none is near. */
export class FakePlaceLookup implements PlaceLookup {
  minIntervalMs = 0;
  delayMs = 0;
  isFailing = false;
  permission: LookupPermission = 'granted';
  /** The user's answer to the system dialog. */
  permissionAnswer: LookupPermission = 'granted';
  permissionRequestCount = 0;

  readonly requests: [lat: number, lon: number][] = [];

  async lookup(lat2dp: number, lon2dp: number): Promise<Place | null> {
    this.requests.push([lat2dp, lon2dp]);
    if (this.delayMs > 0) await delay(this.delayMs);
    if (this.isFailing || this.permission !== 'granted') return null;
    return findNearbyPlace(Object.values(KNOWN_CITIES), { lat: lat2dp, lon: lon2dp });
  }

  async getPermission(): Promise<LookupPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LookupPermission> {
    this.permissionRequestCount++;
    this.permission = this.permissionAnswer;
    return this.permission;
  }
}
