import type { LuminanceImage } from '@/domain/analysis/luminanceImage';

import type { LibraryEntry, LibraryManifest } from '../library/libraryManifest';

const MEDIA_ORIGIN = process.env.EXPO_PUBLIC_MEDIA_ORIGIN;

/** The `version` parameter keeps the HTTP cache from answering with an earlier file's content. */
export function getMediaUrl(route: string, { asset }: LibraryEntry): string {
  return `${MEDIA_ORIGIN}/${route}/${encodeURIComponent(asset.id)}?version=${asset.modifiedAt}`;
}

export async function fetchManifest(): Promise<LibraryManifest> {
  return (await fetchOrThrow(`${MEDIA_ORIGIN}/manifest`)).json();
}

export async function fetchPixels(entry: LibraryEntry): Promise<LuminanceImage> {
  const response = await fetchOrThrow(getMediaUrl('pixels', entry));
  return {
    width: Number(response.headers.get('Image-Width')),
    height: Number(response.headers.get('Image-Height')),
    pixels: new Uint8Array(await response.arrayBuffer()),
  };
}

/** Copies the file into the dev cache, outside the library directory. */
export async function uploadPhoto(fileUri: string): Promise<LibraryEntry> {
  const body = await (await fetchOrThrow(fileUri)).arrayBuffer();
  return (await fetchOrThrow(`${MEDIA_ORIGIN}/saved`, { method: 'POST', body })).json();
}

async function fetchOrThrow(url: string, options?: RequestInit): Promise<Response> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response;
}
