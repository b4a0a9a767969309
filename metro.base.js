const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Paper requires this icon set optionally. Root gives Paper Ionicons, so it is never drawn. */
const UNUSED_ICON_SET = /vector-icons[\\/].*MaterialCommunityIcons/;

/** The source files that choose the first screen. They must not load the screens that they skip. */
const LAUNCH_FILES = [
  'app/root.tsx',
  'app/screens.tsx',
  'app/navigator.tsx',
  'app/use-deferred-screens.ts',
  'app/setup/company-setup.tsx',
  'src/context/DialogContext.tsx',
  'src/context/ToastContext.tsx',
].map((filePath) => path.join(__dirname, filePath));

function listSourceFiles() {
  return ['app', 'src'].flatMap((name) => {
    const directory = path.join(__dirname, name);
    return readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file));
  });
}

/**
 * With inline requires, a named import is evaluated on first use. Libraries and LAUNCH_FILES use them.
 * Other source files do not, so that preloading a screen also loads what its first render needs.
 */
async function getTransformOptions() {
  const eagerFiles = listSourceFiles().filter((filePath) => !LAUNCH_FILES.includes(filePath));
  const blockList = Object.fromEntries(eagerFiles.map((filePath) => [filePath, true]));
  return { transform: { experimentalImportSupport: true, inlineRequires: { blockList } } };
}

/** Returns the Metro settings that the phone bundles and the browser preview have in common. */
function createBaseConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.blockList = [...config.resolver.blockList, UNUSED_ICON_SET];
  config.transformer.getTransformOptions = getTransformOptions;
  return config;
}

module.exports = { createBaseConfig };
