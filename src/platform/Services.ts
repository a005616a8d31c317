import type { AnalysisServices } from './AnalysisServices';
import type { CameraServices } from './CameraServices';
import type { PhotoLibrary } from './PhotoLibrary';
import type { PlaceServices } from './PlaceServices';
import type { SqlConnection } from './SqlConnection';
import type { ViewerServices } from './ViewerServices';

/** Everything that differs between a phone, the dev entry and a test. */
export interface Services extends AnalysisServices, CameraServices, PlaceServices, ViewerServices {
  appVersion: string;
  photoLibrary: PhotoLibrary;
  openDatabase(): Promise<SqlConnection>;
  openSystemSettings(): Promise<void>;
  /** Themes what the system draws for the app: the keyboard, menus and alerts. */
  setNativeTheme(theme: 'system' | 'light' | 'dark'): void;
}
