import { NativeModule, requireOptionalNativeModule } from 'expo';

declare class BackupExclusionModule extends NativeModule {
  /** Keeps an existing directory and everything in it out of iCloud and computer backups. */
  excludeDirectory(path: string): Promise<void>;
}

/** Null on Android, where the manifest disables backups for the whole app. */
export const BackupExclusion =
  requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion');
