import configPlugins from 'expo/config-plugins.js';

const { CodeGenerator, withAppDelegate } = configPlugins;

const EXCLUDE_DATABASE_FOLDER = `    do {
      var databaseFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var folderValues = URLResourceValues()
      folderValues.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(folderValues)
    } catch {
      NSLog("Could not exclude the database from backups: %@", error.localizedDescription)
    }`;

/**
 * expo-sqlite keeps its files in Documents/SQLite, which iOS backs up. The folder is marked at every launch,
 * before JavaScript runs. If Expo's template loses the anchor, prebuild fails.
 */
export default function withoutICloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'rodavia-no-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
}
