import { RECORD_TYPES } from '../../domain/records';
import AdaptiveRow from '../AdaptiveRow';
import Avatar from '../Avatar';
import RowText from '../RowText';

// Long notes would push the dialog's buttons off the screen.
const MAX_DETAIL_LENGTH = 80;

/** Shows the saved `record` that a new one would duplicate. */
const ExistingRecordCard = ({ table, record }) => {
  const { nameField, photoField, getSearchTexts } = RECORD_TYPES[table];
  const name = record[nameField];
  const photoUri = record[photoField];
  const detail = getSearchTexts(record)
    .filter(text => text && text.length <= MAX_DETAIL_LENGTH)
    .join('\n');

  return (
    <AdaptiveRow className="gap-3.5 rounded-[20px] bg-inset p-4">
      {photoUri && <Avatar name={name} photoUri={photoUri} />}
      <RowText title={name} detail={detail} className="shrink grow" />
    </AdaptiveRow>
  );
};

export default ExistingRecordCard;
