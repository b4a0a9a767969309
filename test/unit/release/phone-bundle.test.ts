import path from 'node:path';

import metroConfig from '../../../metro.config';

test.each([
  ['dev/sample/wholesaler.json', true],
  ['test/support/memory-storage.ts', true],
  ['src/services/device/files.ts', false],
  ['node_modules/example/dev/index.js', false],
])('%s is blocked from the phone bundles: %s', (filePath, expected) => {
  const isBlocked = metroConfig.resolver.blockList.some((pattern) =>
    pattern.test(path.resolve(filePath)),
  );
  expect(isBlocked).toBe(expected);
});
