import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import Clipboard from 'fluentui-emoji/icons/flat/clipboard.svg';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CheckboxRow from '../../../components/CheckboxRow';
import RowText from '../../../components/RowText';
import Tile from '../../../components/Tile';
import { useAppearance } from '../../../context/AppearanceContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useOperation } from '../../../hooks/useOperation';
import { exportSummary } from '../../../operations/exportSummary';

const BUSY_LABEL = 'Making your PDF';
const ERROR_MESSAGE = "Couldn't create the file. Please try again.";

const ExportCard = () => {
  const { isStacked, textScale } = useAppearance();
  const [includesMedications, setIncludesMedications] = useState(false);
  const [runExport, isExporting] = useOperation(exportSummary, ERROR_MESSAGE);

  useAnnouncement(isExporting ? BUSY_LABEL : null);

  // During an export, the checkbox keeps showing what the file contains.
  const handleToggle = () => {
    if (!isExporting) {
      setIncludesMedications(!includesMedications);
    }
  };

  const handleExport = async () => {
    const { status } = await runExport({ includesMedications });
    // A failure keeps the choice, so that a retry exports the same content.
    if (status === 'succeeded') {
      setIncludesMedications(false);
    }
  };

  return (
    <Card className="py-4">
      <View className="flex-row items-center gap-3.5 px-4">
        {!isStacked && (
          <Tile
            picture={Clipboard}
            accent="blue"
            size={textScale > 1 ? 48 : 72}
          />
        )}
        <RowText
          title="Share your progress"
          detail="A PDF to print or bring to an appointment"
        />
      </View>
      <CheckboxRow
        title="Include my medications"
        isChecked={includesMedications}
        onPress={handleToggle}
      />
      <Button
        label={isExporting ? BUSY_LABEL : 'Export summary'}
        icon={faArrowUpFromBracket}
        isBusy={isExporting}
        className="mx-4"
        onPress={handleExport}
      />
    </Card>
  );
};

export default ExportCard;
