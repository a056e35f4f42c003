import { displayName } from '../../app.json';
import { getNextReminderDate } from '../domain/reminder';
import { selectExclusiveOperation } from '../store/exclusiveOperationSlice';
import { selectSettings } from '../store/settingsSlice';
import { readSettings, updateSettings } from './settings';

// A lock screen shows this text, so it holds no personal data.
const REMINDER_TEXT = {
  title: displayName,
  body: 'Take a look at your day.',
};

const DENIED_SETTINGS = {
  reminderEnabled: false,
  reminderPermissionDenied: true,
};

const applyReminder = (notifications, { reminderEnabled, reminderTime }) =>
  reminderEnabled
    ? notifications.scheduleReminder({
        ...REMINDER_TEXT,
        date: getNextReminderDate(reminderTime, new Date()),
      })
    : notifications.cancelReminder();

/**
 * Applies `changes` to `reminderEnabled` or `reminderTime`. Only turning the
 * reminder on asks for permission. If scheduling fails, the settings revert.
 */
export const changeReminder =
  changes =>
  async (dispatch, getState, { notifications }) => {
    if (changes.reminderEnabled && !(await notifications.requestPermission())) {
      dispatch(updateSettings(DENIED_SETTINGS));
      return;
    }

    // The settings change first: closing the permission prompt runs `syncReminder`.
    const { reminderEnabled, reminderTime } = selectSettings(getState());
    dispatch(updateSettings({ ...changes, reminderPermissionDenied: false }));
    try {
      await applyReminder(notifications, selectSettings(getState()));
    } catch (error) {
      dispatch(updateSettings({ reminderEnabled, reminderTime }));
      throw error;
    }
  };

/** Follows a changed permission or time zone, and restores a dropped trigger. */
export const syncReminder =
  () =>
  async (dispatch, getState, { notifications }) => {
    const hasPermission = await notifications.hasPermission();
    // "Delete all data" cancels the reminder before it resets the settings.
    if (selectExclusiveOperation(getState())) {
      return;
    }
    const { reminderEnabled, reminderPermissionDenied } =
      selectSettings(getState());
    if (reminderEnabled && !hasPermission) {
      dispatch(updateSettings(DENIED_SETTINGS));
    }
    if (reminderPermissionDenied && hasPermission) {
      // The user had turned the reminder on, and only the permission was missing.
      dispatch(
        updateSettings({
          reminderEnabled: true,
          reminderPermissionDenied: false,
        }),
      );
    }
    await applyReminder(notifications, selectSettings(getState()));
  };

/** After this, granting the permission no longer turns the reminder on. */
export const dismissPermissionHint = () =>
  updateSettings({ reminderPermissionDenied: false });

export const openNotificationSettings =
  () =>
  (dispatch, getState, { notifications }) =>
    notifications.openSystemSettings();

/**
 * Recreates the trigger after each delivery, because Android repeats it after
 * 24 hours and so drifts at a clock change. This runs without the app's store.
 */
export const registerReminderRenewal = services =>
  services.notifications.setDeliveryListener(() =>
    applyReminder(services.notifications, readSettings(services)).catch(
      services.logger.logError,
    ),
  );
