// Writes the notices that Settings › Licenses shows. Run it after changing the app's dependencies.
import { writeFileSync } from 'node:fs';

import { listBundledSources } from './bundles/listBundledSources';
import { NOTICES_PATH, readLicenseNotices } from './bundles/readLicenseNotices';

const notices = readLicenseNotices(listBundledSources());
writeFileSync(NOTICES_PATH, `${JSON.stringify(notices, null, 2)}\n`);
