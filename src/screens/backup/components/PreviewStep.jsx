import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useState } from 'react';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import DoubleConfirmDialog from '../../../components/DoubleConfirmDialog';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ContentsCard from './ContentsCard';

const createQuestions = lossSummary => [
  {
    title: 'Replace your data?',
    message: [
      'You will lose what is here now:',
      ...lossSummary.map(({ text }) => text),
    ].join('\n'),
    confirmLabel: 'Continue',
  },
  {
    title: 'Are you sure?',
    message: "This can't be undone.",
    confirmLabel: 'Replace everything',
  },
];

/** Shows `backup` for confirmation. If stored records would be lost, it asks twice more. */
const PreviewStep = ({
  title,
  backup,
  lossSummary,
  onConfirm,
  onChooseFile,
}) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const hasStoredRecords = lossSummary.length > 0;

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label="Restore this backup"
          onPress={hasStoredRecords ? () => setIsConfirming(true) : onConfirm}
        />
      }
    >
      <ContentsCard backup={backup} />
      {hasStoredRecords && (
        <DetailText>
          Restoring replaces everything you have saved in Memory Porch.
        </DetailText>
      )}
      <Button
        label="Choose another file"
        variant="link"
        isSmall
        onPress={onChooseFile}
      />
      {isConfirming && (
        <DoubleConfirmDialog
          icon={faRotateLeft}
          questions={createQuestions(lossSummary)}
          cancelLabel="Keep my data"
          onCancel={() => setIsConfirming(false)}
          onConfirm={onConfirm}
        />
      )}
    </Screen>
  );
};

export default PreviewStep;
