import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useState } from 'react';
import Button from '../../../components/Button';
import DoubleConfirmDialog from '../../../components/DoubleConfirmDialog';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import { useCurrentDate } from '../../../context/ClockContext';
import { compareRecordCounts } from '../../../domain/backup/recordCounts';
import { sumBy } from '../../../utils/arrays';
import { formatLocalDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import { describeMedicationChanges } from '../describeMedicationChanges';
import ContentsCard from './ContentsCard';
import MedicationChangesCard from './MedicationChangesCard';
import ReplacementCard from './ReplacementCard';

const formatPhotoWarning = counts => {
  const photos = counts.find(({ part }) => part === 'photos');
  return photos?.count === 0
    ? `This backup has no photos. The ${formatCount(photos.replacedCount, 'photo')} in Memory Porch will be removed.`
    : null;
};

const createDialogProps = (dateText, changeCount) => ({
  firstStepProps: {
    title: 'Replace your records?',
    message: `The records from ${dateText} will replace the ones on this phone.`,
    confirmLabel: 'Continue',
  },
  secondStepProps: {
    title: 'Are you sure?',
    message:
      changeCount > 0
        ? `This makes ${formatCount(changeCount, 'change')} to your medications. It can't be undone.`
        : "This can't be undone.",
    confirmLabel: 'Replace everything',
  },
});

/** Shows `backup` and its `effects`. If it replaces any record, it asks twice more. */
const PreviewStep = ({
  title,
  backup,
  effects,
  isPhoneSaved,
  onSaveFirst,
  onConfirm,
  onChooseFile,
}) => {
  const currentDate = useCurrentDate();
  const [isConfirming, setIsConfirming] = useState(false);
  const dateText = formatLocalDate(backup.createdDate, 'MMMM\u00A0d, yyyy');
  const changeGroups = describeMedicationChanges(
    effects.medicationChanges,
    currentDate,
  );
  const changeCount = sumBy(changeGroups, group => group.changes.length);
  const counts = compareRecordCounts(
    backup.recordCounts,
    effects.replacedCounts,
  );
  const hasStoredRecords = counts.some(count => count.replacedCount > 0);

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label="Restore this backup"
          onPress={hasStoredRecords ? () => setIsConfirming(true) : onConfirm}
        />
      }
      hasMoreButton
    >
      <ReplacementCard
        dateText={dateText}
        hasStoredRecords={hasStoredRecords}
        photoWarning={formatPhotoWarning(counts)}
        isPhoneSaved={isPhoneSaved}
        onSaveFirst={onSaveFirst}
      />
      {changeCount > 0 && <SectionHeader title="Medications" />}
      {changeGroups.map(group => (
        <MedicationChangesCard key={group.kind} {...group} />
      ))}
      <SectionHeader title="In this backup" />
      <ContentsCard counts={counts} />
      <Button
        label="Choose another file"
        variant="link"
        isSmall
        onPress={onChooseFile}
      />
      {isConfirming && (
        <DoubleConfirmDialog
          icon={faRotateLeft}
          {...createDialogProps(dateText, changeCount)}
          cancelLabel="Keep my records"
          onCancel={() => setIsConfirming(false)}
          onConfirm={onConfirm}
        />
      )}
    </Screen>
  );
};

export default PreviewStep;
