import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { getDoseKey } from '../domain/doses/ticks';
import { formatMedicationTitle } from '../domain/medications';
import { addDoseTick } from '../operations/doseTicks';
import { hideMessage, showErrorMessage } from '../utils/messages';

/**
 * Returns `[ticks, addTick]`. An added tick is in `ticks` at once, without an
 * `id`, until its write fails or `storedTicks` reloads. The state covers a whole
 * list, because a tick changes the other rows and questions of its name.
 */
export const usePendingDoseTicks = storedTicks => {
  const dispatch = useDispatch();
  const { logger } = useServices();
  const [pendingWrites, setPendingWrites] = useState([]);
  const [previousStoredTicks, setPreviousStoredTicks] = useState(storedTicks);
  const failedMedicationIdRef = useRef(null);

  if (storedTicks !== previousStoredTicks) {
    setPreviousStoredTicks(storedTicks);
    setPendingWrites(writes => writes.filter(write => !write.isCommitted));
  }

  const addTick = async tick => {
    if (failedMedicationIdRef.current === tick.medicationId) {
      failedMedicationIdRef.current = null;
      hideMessage();
    }
    setPendingWrites(writes => [...writes, { tick, isCommitted: false }]);
    try {
      await dispatch(addDoseTick(tick));
      setPendingWrites(writes =>
        writes.map(write =>
          write.tick === tick ? { tick, isCommitted: true } : write,
        ),
      );
    } catch (error) {
      logger.logError(error);
      failedMedicationIdRef.current = tick.medicationId;
      setPendingWrites(writes => writes.filter(write => write.tick !== tick));
      showErrorMessage(
        `Couldn't save the check mark for ${formatMedicationTitle(tick)}. Please check it off again.`,
      );
    }
  };

  const storedKeys = new Set(storedTicks.map(getDoseKey));
  const pendingTicks = pendingWrites
    .map(write => write.tick)
    .filter(tick => !storedKeys.has(getDoseKey(tick)));
  return [[...storedTicks, ...pendingTicks], addTick];
};
