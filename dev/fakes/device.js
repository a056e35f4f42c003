/**
 * The state of the simulated phone, shared by all fakes. Tests read and set its
 * fields, and the preview sets them from query parameters.
 */
export const createDevice = overrides => ({
  // Stored data
  databaseBytes: undefined,
  settingsText: undefined,
  draftText: undefined,
  files: new Map(),
  modifiedTimes: new Map(),
  documentsDirectory: '/documents',

  // System settings
  fontScale: 1,
  regionCode: 'US',
  isScreenReaderEnabled: false,
  isReduceMotionEnabled: false,
  hasNotificationPermission: false,

  // Answers of the user or the system
  grantsNotificationPermission: true,
  dialerStatus: 'opened',
  imagePickerStatus: 'picked',
  saveDocumentStatus: 'saved',
  // The bytes of the document to pick. `null` cancels the picker.
  pickedDocument: null,
  randomSeed: 1,

  // Names of calls that throw or never settle, such as 'fileSystem.copyFile'.
  // SQL statements are named 'database.read' and 'database.write'.
  failingCalls: [],
  pendingCalls: [],
  // The duration of each asynchronous call.
  callDelayMs: 0,
  // Each file read and write awaits this.
  waitForDisk: () => {},

  // Effects of the app
  announcements: [],
  focusedElement: null,
  dialedUrls: [],
  reminder: null,
  deliveryListener: null,
  permissionRequestCount: 0,
  systemSettingsOpenCount: 0,
  savedDocuments: [],
  sharedFiles: [],
  isSplashVisible: true,

  // Observers
  onCall: () => {},
  onStorageChange: () => {},
  onFileExport: () => {},

  ...overrides,
});
