import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import Clipboard from 'fluentui-emoji/icons/flat/clipboard.svg';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CheckboxRow from '../../../components/CheckboxRow';
import Decoration from '../../../components/Decoration';
import RowText from '../../../components/RowText';
import Tile from '../../../components/Tile';
import { PDF_ERROR_MESSAGE } from '../../../constants/text';
import { useBlurListener } from '../../../hooks/useBlurListener';
import { useOperation } from '../../../hooks/useOperation';
import { exportSummary } from '../../../operations/exportSummary';

const DEFAULT_OPTIONS = { includesMedications: false, includesIdentity: false };

const ExportCard = ({ emergencyCard }) => {
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [runExport, isExporting] = useOperation(
    exportSummary,
    PDF_ERROR_MESSAGE,
  );
  const hasIdentity = Boolean(emergencyCard?.name || emergencyCard?.allergies);

  // The tab stays mounted, and a later export may be for another reader.
  useBlurListener(() => setOptions(DEFAULT_OPTIONS));

  const renderOption = (optionName, title) => (
    <CheckboxRow
      title={title}
      isChecked={options[optionName]}
      onPress={() =>
        setOptions({ ...options, [optionName]: !options[optionName] })
      }
    />
  );

  return (
    <Card className="py-4">
      <View className="flex-row items-center gap-3.5 px-4">
        <Decoration>
          <Tile picture={Clipboard} accent="blue" size={56} />
        </Decoration>
        <RowText
          title="Share your progress"
          detail="A PDF to print or bring to an appointment"
        />
      </View>
      {renderOption('includesMedications', 'Include my medications')}
      {hasIdentity &&
        renderOption('includesIdentity', 'Include my name and allergies')}
      <Button
        label={isExporting ? 'Making your PDF' : 'Export summary'}
        icon={faArrowUpFromBracket}
        isBusy={isExporting}
        className="mx-4"
        onPress={() => runExport(options)}
      />
    </Card>
  );
};

export default ExportCard;
