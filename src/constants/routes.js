export const ROUTES = {
  WELCOME: 'Welcome',
  TABS: 'Tabs',

  TODAY_TAB: 'TodayTab',
  GAMES_TAB: 'GamesTab',
  TOOLS_TAB: 'ToolsTab',
  PROGRESS_TAB: 'ProgressTab',
  SETTINGS_TAB: 'SettingsTab',
  SAFETY_TAB: 'SafetyTab',

  // Screens below the tab bar. Each tab can open any of them.
  TODAY: 'Today',
  GAMES: 'Games',
  TOOLS: 'Tools',
  PEOPLE: 'People',
  OBJECTS: 'Objects',
  HEALTH: 'Health',
  NOTES: 'Notes',
  SAFETY: 'Safety',
  PROGRESS: 'Progress',
  DOMAIN_PROGRESS: 'DomainProgress',
  SETTINGS: 'Settings',

  // Screens that cover the tab bar.
  SESSION: 'Session',
  SINGLE_GAME: 'SingleGame',
  PERSON_EDITOR: 'PersonEditor',
  OBJECT_EDITOR: 'ObjectEditor',
  MEDICATION_EDITOR: 'MedicationEditor',
  APPOINTMENT_EDITOR: 'AppointmentEditor',
  NOTE_EDITOR: 'NoteEditor',
  CONTACT_EDITOR: 'ContactEditor',
  CONTACT_ORDER: 'ContactOrder',
  ROUTINE: 'Routine',
  ROUTINE_ITEM_EDITOR: 'RoutineItemEditor',
  SAVE_BACKUP: 'SaveBackup',
  RESTORE_BACKUP: 'RestoreBackup',
};
