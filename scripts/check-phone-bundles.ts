import { readFileSync } from 'node:fs';
import path from 'node:path';

import { assertReleaseSources } from './bundle-sources';

const OUTPUT_DIRECTORY = 'dist';

const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assertReleaseSources(sources);
  console.log(`${bundlePath}: ${sources.length} modules, none from development directories`);
}
