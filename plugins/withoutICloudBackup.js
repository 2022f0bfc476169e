const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Documents/SQLite is expo-sqlite's directory. Excluding a directory also excludes its contents.
const EXCLUDE_DIRECTORY_SWIFT = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Setting isExcludedFromBackup on Documents/SQLite failed: %@", error.localizedDescription)
    }`;

/** Keeps the database out of iOS backups. No Info.plist key or Expo module can set this. */
module.exports = function withoutICloudBackup(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DIRECTORY_SWIFT,
      tag: 'exclude-database-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
