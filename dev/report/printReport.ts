import { parseArgs } from 'node:util';

import { runCommand } from '../runCommand';
import { createReport } from './createReport';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { search: { type: 'string', multiple: true, default: [] } },
    allowPositionals: true,
  });
  const [directory, ...extraArguments] = positionals;
  if (!directory || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s report -- <directory> [--search <query>]...');
  }
  console.log(JSON.stringify(await createReport(directory, values.search), null, 2));
});
