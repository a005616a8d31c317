import type { Album } from './album';

type AlbumModel = 'collection' | 'directory';

/** At four UTF-8 bytes a character, this stays within a directory name's 255 bytes. */
export const MAX_TITLE_LENGTH = 60;

/** expo-media-library's `[\w -]` for a directory name, where Android's `\w` covers every script. */
const DIRECTORY_NAME_PATTERN = /^[\p{L}\p{M}\p{Nd} _-]+$/u;

/** Files in a directory of this name count as screenshots, and it is not listed as an album. */
const SCREENSHOT_DIRECTORY_NAME = 'Screenshots';

export type TitleError = 'empty' | 'tooLong' | 'invalidCharacters' | 'duplicate';

/** Also replaces the ideographic space of Chinese keyboards, which a directory name rejects. */
export function normalizeTitle(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** `title` is normalised. Returns null when it can name a new album. */
export function findTitleError(
  title: string,
  albumModel: AlbumModel,
  existingTitles: readonly string[],
): TitleError | null {
  if (title === '') return 'empty';
  if ([...title].length > MAX_TITLE_LENGTH) return 'tooLong';
  if (albumModel === 'collection') return null;
  if (!DIRECTORY_NAME_PATTERN.test(title)) return 'invalidCharacters';
  // Shared storage ignores case, so the files would join the existing directory.
  const isDuplicate = [...existingTitles, SCREENSHOT_DIRECTORY_NAME].some(
    (other) => other.toLowerCase() === title.toLowerCase(),
  );
  return isDuplicate ? 'duplicate' : null;
}

export function canAddToAlbum({ origin, title }: Album, albumModel: AlbumModel): boolean {
  return origin === 'user' && (albumModel === 'collection' || DIRECTORY_NAME_PATTERN.test(title));
}
