import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

// expo-sqlite keeps its databases in the "file" domain.
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <device-transfer>
    <exclude domain="file" path="." />
  </device-transfer>
</data-extraction-rules>
`;

const withRulesResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);

/** Excludes the database from device-to-device transfer, which ignores allowBackup since Android 12. */
const withAndroidDataPrivacy: ConfigPlugin = (config) =>
  withAndroidManifest(withRulesResource(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

export default withAndroidDataPrivacy;
