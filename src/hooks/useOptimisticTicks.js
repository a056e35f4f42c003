import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { getDoseKey } from '../domain/doses/ticks';
import { formatMedicationTitle } from '../domain/medications';
import { addDoseTick, removeDoseTick } from '../operations/doseTicks';
import { hideMessage, showErrorMessage } from '../utils/messages';
import { useFocusScopedState } from './useFocusScopedState';

const NO_TICKS = [];

const excludeDoses = (ticks, excludedTicks) => {
  const excludedKeys = new Set(excludedTicks.map(getDoseKey));
  return ticks.filter(tick => !excludedKeys.has(getDoseKey(tick)));
};

/**
 * Returns `{ ticks, addTick, removeTick }` for a whole list, whose writes all
 * run, in order. An added tick is in `ticks` at once, and has no `id` until
 * `storedTicks` includes it.
 */
export const useOptimisticTicks = storedTicks => {
  const dispatch = useDispatch();
  const { logger } = useServices();
  // After this visit, another screen can remove a tick.
  const [addedTicks, setAddedTicks] = useFocusScopedState(NO_TICKS);
  const failedMedicationIdRef = useRef(null);

  /** Resolves whether `thunk` succeeded. Only a retry for the same medication hides an error. */
  const runWrite = async (thunk, { medicationId }, errorMessage) => {
    if (failedMedicationIdRef.current === medicationId) {
      failedMedicationIdRef.current = null;
      hideMessage();
    }
    try {
      await dispatch(thunk);
      return true;
    } catch (error) {
      logger.logError(error);
      failedMedicationIdRef.current = medicationId;
      showErrorMessage(errorMessage);
      return false;
    }
  };

  const discardAddedTick = tick =>
    setAddedTicks(ticks => excludeDoses(ticks, [tick]));

  const addTick = async tick => {
    setAddedTicks(ticks => [...ticks, ...excludeDoses([tick], ticks)]);
    const errorMessage = `Couldn't save the check mark for ${formatMedicationTitle(tick)}. Please check it off again.`;
    if (!(await runWrite(addDoseTick(tick), tick, errorMessage))) {
      discardAddedTick(tick);
    }
  };

  const removeTick = tick => {
    discardAddedTick(tick);
    const errorMessage = `Couldn't remove the check mark for ${formatMedicationTitle(tick)}. Please try again.`;
    runWrite(removeDoseTick(tick.id), tick, errorMessage);
  };

  return {
    ticks: [...storedTicks, ...excludeDoses(addedTicks, storedTicks)],
    addTick,
    removeTick,
  };
};
