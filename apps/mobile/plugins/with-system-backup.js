const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
} = require('expo/config-plugins');

/** AsyncStorage's database. With an `include`, Android backs up nothing else. */
const INCLUDED = ['RKStorage', 'RKStorage-journal', 'RKStorage-wal']
  .map((path) => `<include domain="database" path="${path}" />`)
  .join('');

const RULES = [
  // Android 11 and earlier.
  [
    'android:fullBackupContent',
    'backup_rules',
    `<full-backup-content>${INCLUDED}</full-backup-content>`,
  ],
  [
    'android:dataExtractionRules',
    'data_extraction_rules',
    `<data-extraction-rules><cloud-backup>${INCLUDED}</cloud-backup><device-transfer>${INCLUDED}</device-transfer></data-extraction-rules>`,
  ],
];

/**
 * Lets the system carry AsyncStorage, and so favorites and the passport, to a new phone. Secrets
 * are in the keychain, which stays behind.
 */
module.exports = function withSystemBackup(config) {
  config = withInfoPlist(config, (plist) => {
    plist.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return plist;
  });
  config = withAndroidManifest(config, (manifest) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const [attribute, name] of RULES) attributes[attribute] = `@xml/${name}`;
    return manifest;
  });
  return withDangerousMod(config, [
    'android',
    (project) => {
      const folder = join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const [, name, xml] of RULES) writeFileSync(join(folder, `${name}.xml`), xml);
      return project;
    },
  ]);
};
