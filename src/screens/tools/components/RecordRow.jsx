import { View } from 'react-native';
import ListRow from '../../../components/ListRow';
import { useAppearance } from '../../../context/AppearanceContext';
import { useRemainingWidth } from '../../../hooks/useRemainingWidth';
import { joinLabelParts } from '../../../utils/text';
import RecordThumbnail from './RecordThumbnail';

const THUMBNAIL_SIZE = 80;
const MIN_TRAILING_PHOTO_SIZE = 64;
const STACKED_PHOTO_SIZE = 152;
// Below this content width at text scale 1, a long name needs the chevron's space.
const MIN_CHEVRON_WIDTH = 330;
// A card's border, the row's padding and the gap before a trailing photo.
const ROW_SPACING = 50;

/**
 * A `ListRow` led by a record's thumbnail. With large text a photo replaces the
 * chevron, or moves under the text if a word needs its space.
 */
const RecordRow = ({
  table,
  record,
  title,
  detail,
  label = joinLabelParts(title, detail),
  onPress,
  children,
}) => {
  const { contentWidth, textScale, isStacked, isCompact } = useAppearance();
  const trailingPhotoSize = Math.min(
    THUMBNAIL_SIZE,
    useRemainingWidth(label) - ROW_SPACING,
  );
  const isPhotoFitting =
    trailingPhotoSize >= MIN_TRAILING_PHOTO_SIZE && !isCompact;
  const hasMovedPhoto = isStacked && Boolean(record.photoUri);
  const hasChevron = isStacked
    ? !hasMovedPhoto
    : contentWidth / textScale >= MIN_CHEVRON_WIDTH;

  const renderThumbnail = width => (
    <RecordThumbnail table={table} record={record} width={width} />
  );
  const trailingPhoto =
    hasMovedPhoto && isPhotoFitting && renderThumbnail(trailingPhotoSize);

  return (
    <ListRow
      title={title}
      detail={detail}
      label={label}
      leading={renderThumbnail(THUMBNAIL_SIZE)}
      trailing={hasChevron ? undefined : trailingPhoto}
      onPress={onPress}
    >
      {children}
      {hasMovedPhoto && !isPhotoFitting && (
        <View className="pt-2">{renderThumbnail(STACKED_PHOTO_SIZE)}</View>
      )}
    </ListRow>
  );
};

export default RecordRow;
