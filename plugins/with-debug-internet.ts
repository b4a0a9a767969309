import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  // "replace" overrides the "remove" marker that blockedPermissions writes to the main manifest.
  const internetPermission = {
    $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' },
  };
  document.manifest['uses-permission'] = [...otherPermissions, internetPermission];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/** Grants INTERNET to Android debug builds only, so that they can reach Metro. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);

export default withDebugInternet;
