const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// An include rule excludes everything else, such as the shared preferences that hold the tokens.
const INCLUDE_RULES = ['SQLite', 'photos']
  .map((directory) => `<include domain="file" path="${directory}"/>`)
  .join('');

/** Android 11 and earlier read the first resource, and later versions read the second. */
const RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_RULES}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${INCLUDE_RULES}</cloud-backup><device-transfer>${INCLUDE_RULES}</device-transfer></data-extraction-rules>`,
  },
];

function referenceResources(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RESOURCES) application.$[attribute] = `@xml/${name}`;
  return config;
}

async function writeResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of RESOURCES) await writeFile(path.join(directory, `${name}.xml`), xml);
  return config;
}

/** Limits Android's system backup to the database and the photos. */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, referenceResources), [
    'android',
    writeResources,
  ]);
};
