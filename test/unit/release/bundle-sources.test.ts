import { assertReleaseSources } from '../../../scripts/bundle-sources';

const RELEASE_SOURCES = ['/index.ts', '/app/root.tsx', '/node_modules/example/dev/index.js'];

test('release sources are accepted', () => {
  expect(() => assertReleaseSources(RELEASE_SOURCES)).not.toThrow();
});

test.each(['/dev/sample/wholesaler.json', '/test/support/memory-storage.ts'])(
  '%s is rejected',
  (source) => {
    expect(() => assertReleaseSources([...RELEASE_SOURCES, source])).toThrow(source);
  },
);

test('an unrecognised path format is rejected', () => {
  expect(() => assertReleaseSources(['../../index.ts'])).toThrow('does not list the entry point');
});
