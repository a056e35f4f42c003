import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { RECORD_TYPES } from '../../domain/records';
import { useOperation } from '../../hooks/useOperation';
import { findSaveConflicts } from '../../operations/editing';
import ExistingRecordCard from './ExistingRecordCard';

const createDuplicateWarning = (table, duplicate) => {
  const { article, singular } = RECORD_TYPES[table].nouns;
  return {
    title: `You already have ${article} ${singular} with this name`,
    children: <ExistingRecordCard table={table} record={duplicate} />,
    confirmLabel: 'Save anyway',
  };
};

/**
 * Returns `[confirmSave, isChecking]`. `confirmSave(record, onConfirm)` asks
 * about a duplicate name and each warning in turn, then calls `onConfirm`.
 */
export const useSaveConfirmation = ({
  table,
  storedRecord,
  findSaveWarnings,
  openDialog,
}) => {
  const [runCheck, isChecking] = useOperation(findSaveConflicts);

  const confirmWarnings = ([warning, ...laterWarnings], onConfirm) => {
    if (!warning) {
      onConfirm();
      return;
    }
    openDialog({
      icon: faCircleQuestion,
      isDestructive: false,
      cancelLabel: 'Keep editing',
      ...warning,
      onConfirm: () => confirmWarnings(laterWarnings, onConfirm),
    });
  };

  const confirmSave = async (record, onConfirm) => {
    const { status, value } = await runCheck({
      table,
      record,
      storedRecord,
      findSaveWarnings,
    });
    if (status === 'succeeded') {
      const { duplicate, warnings } = value;
      confirmWarnings(
        duplicate
          ? [createDuplicateWarning(table, duplicate), ...warnings]
          : warnings,
        onConfirm,
      );
    }
  };

  return [confirmSave, isChecking];
};
