import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../../..');

/** The shipped source files whose text matches `pattern`, without their directories. */
function findShippedFiles(pattern: RegExp): string[] {
  return ['app', 'src']
    .map((name) => path.join(PROJECT_DIRECTORY, name))
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((file) =>
        path.join(directory, file),
      ),
    )
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .filter((file) => pattern.test(readFileSync(file, 'utf8')))
    .map((file) => path.basename(file));
}

it.each([
  ['the system library', /Asset\.delete\(|deleteAssetsAsync/, 'createPhotoLibrary.ts'],
  ['PhotoLibrary.deleteAssets', /\.deleteAssets\(/, 'assetDeletion.ts'],
  ['deletePendingAssets', /import .*\bdeletePendingAssets\b/, 'usePendingActions.ts'],
  ['usePendingActions', /import .*\busePendingActions\b/, 'PendingActionBar.tsx'],
])('deletes through %s in one file only', (_callee, pattern, expectedFile) => {
  expect(findShippedFiles(pattern)).toEqual([expectedFile]);
});
