import {
  getPermissionsAsync,
  PermissionStatus,
  presentPermissionsPicker,
  requestPermissionsAsync,
  type PermissionResponse,
} from 'expo-media-library';

import type { LibraryAccess } from '@/platform/PhotoLibrary';

const IS_WRITE_ONLY = false;

export async function getAccess(): Promise<LibraryAccess> {
  return toLibraryAccess(await getPermissionsAsync(IS_WRITE_ONLY, ['photo', 'video']));
}

export async function requestAccess(): Promise<LibraryAccess> {
  return toLibraryAccess(await requestPermissionsAsync(IS_WRITE_ONLY, ['photo', 'video']));
}

export async function presentLimitedPicker(): Promise<void> {
  await presentPermissionsPicker(['photo', 'video']);
}

function toLibraryAccess(response: PermissionResponse): LibraryAccess {
  if (response.granted) return response.accessPrivileges === 'all' ? 'all' : 'limited';
  // Android also reports `undetermined` when only some of the permissions were refused.
  const isUndetermined = response.status === PermissionStatus.UNDETERMINED && response.canAskAgain;
  return isUndetermined ? 'undetermined' : 'denied';
}
