export const SESSION_LENGTHS_MIN = [5, 7, 10];
export const TEXT_SCALES = { standard: 1, large: 1.3, extraLarge: 1.6 };

export const DEFAULT_SETTINGS = {
  defaultLengthMin: 7,
  reminderEnabled: false,
  reminderTime: '10:00',
  reminderPermissionDenied: false,
  textScale: TEXT_SCALES.standard,
  highContrast: false,
  gentlePace: false,
  simplified: false,
  voiceGuidance: false,
  onboarded: false,
  lastBackupDate: null,
  restoredAt: null,
  setupHidden: false,
};
