import ListRow from '../../../components/ListRow';
import { useAppearance } from '../../../context/AppearanceContext';
import RecordThumbnail from './RecordThumbnail';

const ILLUSTRATION_SIZE = 60;
const STACKED_PHOTO_SIZE = 152;
// Below this content width at text scale 1, a long name needs the chevron's space.
const MIN_CHEVRON_WIDTH = 330;

/** A `ListRow` led by a record's thumbnail. A photo stays at any text size. */
const RecordRow = ({ table, record, photoSize = 96, ...rowProps }) => {
  const { contentWidth, textScale, isStacked } = useAppearance();
  const photoWidth = isStacked ? STACKED_PHOTO_SIZE : photoSize;
  const hasChevron = contentWidth / textScale >= MIN_CHEVRON_WIDTH;

  return (
    <ListRow
      leading={
        <RecordThumbnail
          table={table}
          record={record}
          width={record.photoUri ? photoWidth : ILLUSTRATION_SIZE}
        />
      }
      isLeadingEssential={Boolean(record.photoUri)}
      trailing={hasChevron ? undefined : null}
      {...rowProps}
    />
  );
};

export default RecordRow;
