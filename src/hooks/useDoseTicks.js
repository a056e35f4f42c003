import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { getUntickConfirmation } from '../domain/doses/confirmations';
import { createTick } from '../domain/doses/ticks';
import { readClock } from '../utils/dates';
import { useConfirmDialog } from './useConfirmDialog';
import { useOptimisticTicks } from './useOptimisticTicks';

/**
 * Ticks and unticks the rows of a dose list. The caller builds its rows from
 * `ticks`, and renders `dialog` outside them so that it outlasts a row.
 * `toggleRow` ticks after the question of `getConfirmation(row, clock, ticks)`,
 * or at once if that returns `null`.
 */
export const useDoseTicks = storedTicks => {
  const { ticks, addTick, removeTick } = useOptimisticTicks(storedTicks);
  const [dialog, openDialog] = useConfirmDialog();

  const confirmAction = (confirmation, onConfirm) =>
    openDialog({
      ...confirmation,
      icon: faPills,
      isDestructive: false,
      onConfirm,
    });

  const confirmUntick = tick =>
    confirmAction(getUntickConfirmation(tick, readClock()), () =>
      removeTick(tick),
    );

  const toggleRow = (row, getConfirmation) => {
    if (row.tick) {
      // A press on a tick that is still being stored repeats the press that made it.
      if (row.tick.id) {
        confirmUntick(row.tick);
      }
      return;
    }
    const tickRow = () => addTick(createTick(row, readClock()));
    const confirmation = getConfirmation(row, readClock(), ticks);
    if (confirmation) {
      confirmAction(confirmation, tickRow);
    } else {
      tickRow();
    }
  };

  return { ticks, dialog, toggleRow, confirmUntick };
};
