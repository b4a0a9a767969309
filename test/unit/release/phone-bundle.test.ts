import path from 'node:path';

import metroConfig from '../../../metro.config';

test.each([
  ['dev/sample/wholesaler.json', true],
  ['test/support/memory-storage.ts', true],
  ['src/services/device/files.ts', false],
  ['node_modules/example/dev/index.js', false],
  ['node_modules/@expo/vector-icons/MaterialCommunityIcons.js', true],
  ['node_modules/@expo/vector-icons/Ionicons.js', false],
])('%s is blocked from the phone bundles: %s', (filePath, expected) => {
  const isBlocked = metroConfig.resolver.blockList.some((pattern) =>
    pattern.test(path.resolve(filePath)),
  );
  expect(isBlocked).toBe(expected);
});

test.each([
  ['app/screens.tsx', true],
  ['node_modules/react-native/index.js', true],
  ['app/deferred-screens.ts', false],
  ['src/lib/schemas/forms.ts', false],
])('%s has inline requires: %s', async (filePath, expected) => {
  const { transform } = await metroConfig.transformer.getTransformOptions();
  expect(!(path.resolve(filePath) in transform.inlineRequires.blockList)).toBe(expected);
});
