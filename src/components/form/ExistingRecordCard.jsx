import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { RECORD_TYPES } from '../../domain/records';
import Avatar from '../Avatar';
import RowText from '../RowText';

// Long notes would push the dialog's buttons off the screen.
const MAX_DETAIL_LENGTH = 80;

/** Shows the saved `record` that a new one would duplicate. */
const ExistingRecordCard = ({ table, record }) => {
  const { isStacked } = useAppearance();
  const { nameField, photoField, getSearchTexts } = RECORD_TYPES[table];
  const name = record[nameField];
  const photoUri = record[photoField];
  const detail = getSearchTexts(record)
    .filter(text => text && text.length <= MAX_DETAIL_LENGTH)
    .join('\n');

  return (
    <View
      className={`gap-3.5 rounded-[20px] bg-inset p-4 ${isStacked ? '' : 'flex-row items-center'}`}
    >
      {photoUri && <Avatar name={name} photoUri={photoUri} />}
      <RowText
        title={name}
        detail={detail}
        className={isStacked ? '' : 'flex-1'}
      />
    </View>
  );
};

export default ExistingRecordCard;
