import { useEffect } from 'react';
import { syncReminder } from '../operations/reminder';
import { useAppStateListener } from './useAppStateListener';
import { useBackgroundOperation } from './useBackgroundOperation';

/** Synchronizes the reminder at launch and on each return to the foreground. */
export const useReminderSync = () => {
  const runSync = useBackgroundOperation(syncReminder);

  useEffect(runSync, [runSync]);
  useAppStateListener('active', runSync);
};
