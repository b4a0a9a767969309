import { spawnSync } from 'node:child_process';

/** Lints `source` as if it were the file at `filePath`, and returns the ids of the violated rules. */
function listViolatedRules(filePath, source) {
  const eslintArguments = ['--format', 'json', '--stdin', '--stdin-filename', filePath];
  const { stdout } = spawnSync('node_modules/.bin/eslint', eslintArguments, { input: source });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['src/services/example.ts', "fetch('/');", 'no-restricted-globals'],
  ['app/example.ts', 'new globalThis.XMLHttpRequest();', 'no-restricted-properties'],
  ['app/example.ts', "import '../dev/tab-lock';", 'import/no-restricted-paths'],
  ['src/lib/example.ts', "import '../storage/storage';", 'import/no-restricted-paths'],
  ['src/hooks/example.ts', "import '../storage/sqlite/migrations';", 'import/no-restricted-paths'],
])('in %s, %s violates %s', (filePath, source, expectedRuleId) => {
  expect(listViolatedRules(filePath, source)).toContain(expectedRuleId);
});
