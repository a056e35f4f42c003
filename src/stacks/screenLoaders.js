// A screen's modules load when it first opens, which keeps the launch short.
import { ROUTES } from '../constants/routes';

/** The screens that keep the tab bar visible. */
export const TAB_SCREEN_LOADERS = {
  [ROUTES.TODAY]: () => require('../screens/today/Today').default,
  [ROUTES.DOSE_HISTORY]: () =>
    require('../screens/doseHistory/DoseHistory').default,
  [ROUTES.SETUP]: () => require('../screens/setup/Setup').default,
  [ROUTES.GARDEN]: () => require('../screens/garden/Garden').default,
  [ROUTES.GAMES]: () => require('../screens/games/Games').default,
  [ROUTES.TOOLS]: () => require('../screens/tools/Tools').default,
  [ROUTES.RECORD_VIEW]: () =>
    require('../screens/tools/recordView/RecordView').default,
  [ROUTES.PEOPLE]: () => require('../screens/tools/people/People').default,
  [ROUTES.PHOTO_ALBUM]: () =>
    require('../screens/tools/people/PhotoAlbum').default,
  [ROUTES.OBJECTS]: () => require('../screens/tools/objects/Objects').default,
  [ROUTES.HEALTH]: () => require('../screens/tools/health/Health').default,
  [ROUTES.NOTES]: () => require('../screens/tools/notes/Notes').default,
  [ROUTES.SAFETY]: () => require('../screens/tools/safety/Safety').default,
  [ROUTES.EMERGENCY_CARD]: () =>
    require('../screens/tools/safety/EmergencyCard').default,
  [ROUTES.PROGRESS]: () => require('../screens/progress/Progress').default,
  [ROUTES.DOMAIN_PROGRESS]: () =>
    require('../screens/progress/DomainProgress').default,
  [ROUTES.SETTINGS]: () => require('../screens/settings/Settings').default,
  [ROUTES.PRIVACY]: () => require('../screens/settings/Privacy').default,
};

export const GAME_SCREEN_LOADERS = {
  [ROUTES.SESSION]: () => require('../screens/session/Session').default,
  [ROUTES.SINGLE_GAME]: () => require('../screens/games/SingleGame').default,
};

/** The other screens that cover the tab bar. */
export const FULL_SCREEN_LOADERS = {
  [ROUTES.PERSON_EDITOR]: () =>
    require('../screens/tools/people/PersonEditor').default,
  [ROUTES.OBJECT_EDITOR]: () =>
    require('../screens/tools/objects/ObjectEditor').default,
  [ROUTES.MEDICATION_EDITOR]: () =>
    require('../screens/tools/medications/MedicationEditor').default,
  [ROUTES.APPOINTMENT_EDITOR]: () =>
    require('../screens/tools/health/AppointmentEditor').default,
  [ROUTES.NOTE_EDITOR]: () =>
    require('../screens/tools/notes/NoteEditor').default,
  [ROUTES.CONTACT_EDITOR]: () =>
    require('../screens/tools/safety/ContactEditor').default,
  [ROUTES.CONTACT_ORDER]: () =>
    require('../screens/tools/safety/ContactOrder').default,
  [ROUTES.EMERGENCY_CARD_EDITOR]: () =>
    require('../screens/tools/safety/EmergencyCardEditor').default,
  [ROUTES.ROUTINE]: () => require('../screens/routine/Routine').default,
  [ROUTES.ROUTINE_ITEM_EDITOR]: () =>
    require('../screens/routine/RoutineItemEditor').default,
  [ROUTES.SAVE_BACKUP]: () => require('../screens/backup/SaveBackup').default,
};

export const loadWelcome = () => require('../screens/welcome/Welcome').default;

export const loadRestoreBackup = () =>
  require('../screens/backup/RestoreBackup').default;
