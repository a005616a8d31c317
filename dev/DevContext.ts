import type { FakePhotoLibrary } from '@test/fakes/FakePhotoLibrary';

/** What the dev entry hands to each stand-in. */
export interface DevContext {
  photoLibrary: FakePhotoLibrary;
}
