import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const LAUNCH_ANCHOR = '    let delegate = ReactNativeDelegate()';

const LAUNCH_CALLS = `    excludeDatabaseFromBackup()
    deletePickerInbox()
    NotificationCenter.default.addObserver(
      forName: UIApplication.didEnterBackgroundNotification, object: nil, queue: .main
    ) { _ in deletePickerInbox() }

`;

const SWIFT_FUNCTIONS = `
/// expo-sqlite stores its databases in Documents/SQLite, which iCloud backs up by default.
private func excludeDatabaseFromBackup() {
  let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
  var directory = documents.appendingPathComponent("SQLite", isDirectory: true)
  var values = URLResourceValues()
  values.isExcludedFromBackup = true
  do {
    try FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
    try directory.setResourceValues(values)
  } catch {
    NSLog("Failed to exclude %@ from backup: %@", directory.path, error.localizedDescription)
  }
}

/// The system document picker leaves its own copy of each picked file in tmp/<bundle id>-Inbox.
private func deletePickerInbox() {
  guard let bundleId = Bundle.main.bundleIdentifier else { return }
  let inbox = FileManager.default.temporaryDirectory.appendingPathComponent(bundleId + "-Inbox")
  try? FileManager.default.removeItem(at: inbox)
}
`;

/** Keeps the database out of iCloud backup, and removes the system's copies of imported files. */
const withIosDataPrivacy: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const source = modConfig.modResults.contents;
    if (source.includes(SWIFT_FUNCTIONS)) return modConfig;
    if (!source.includes(LAUNCH_ANCHOR)) {
      throw new Error(`AppDelegate.swift does not contain the anchor "${LAUNCH_ANCHOR.trim()}"`);
    }
    modConfig.modResults.contents =
      source.replace(LAUNCH_ANCHOR, LAUNCH_CALLS + LAUNCH_ANCHOR) + SWIFT_FUNCTIONS;
    return modConfig;
  });

export default withIosDataPrivacy;
