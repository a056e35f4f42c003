import { View } from 'react-native';
import ListRow from '../../../components/ListRow';
import { useAppearance } from '../../../context/AppearanceContext';
import RecordThumbnail from './RecordThumbnail';

const ILLUSTRATION_SIZE = 60;
const STACKED_PHOTO_SIZE = 152;
// Below this content width at text scale 1, a long name needs the chevron's space.
const MIN_CHEVRON_WIDTH = 330;

/**
 * A `ListRow` led by a record's thumbnail. With large text a photo moves under
 * the text, which keeps a search result's answer above the keyboard.
 */
const RecordRow = ({
  table,
  record,
  photoSize = 96,
  children,
  ...rowProps
}) => {
  const { contentWidth, textScale, isStacked } = useAppearance();
  const hasChevron = isStacked || contentWidth / textScale >= MIN_CHEVRON_WIDTH;

  const renderThumbnail = width => (
    <RecordThumbnail table={table} record={record} width={width} />
  );

  return (
    <ListRow
      leading={renderThumbnail(record.photoUri ? photoSize : ILLUSTRATION_SIZE)}
      trailing={hasChevron ? undefined : null}
      {...rowProps}
    >
      {children}
      {isStacked && record.photoUri && (
        <View className="pt-2">{renderThumbnail(STACKED_PHOTO_SIZE)}</View>
      )}
    </ListRow>
  );
};

export default RecordRow;
