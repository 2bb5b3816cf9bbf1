import configPlugins from 'expo/config-plugins.js';
import path from 'node:path';

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins, XML } = configPlugins;

const RULES_RESOURCE = 'data_extraction_rules';
// `root` does not cover the others. expo-sqlite's folder is in `file`; AsyncStorage's is in `database`.
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

async function writeRules(mod) {
  const everything = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
  await XML.writeXMLAsync({
    path: path.join(resources, 'xml', `${RULES_RESOURCE}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': everything, 'device-transfer': everything } },
  });
  return mod;
}

function pointManifestAtRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE}`;
  return mod;
}

/** `allowBackup` is enough up to Android 11. Later versions still copy data to a new phone unless rules forbid it. */
export default function withoutAndroidBackup(config) {
  return withPlugins({ ...config, android: { ...config.android, allowBackup: false } }, [
    [withDangerousMod, ['android', writeRules]],
    [withAndroidManifest, pointManifestAtRules],
  ]);
}
