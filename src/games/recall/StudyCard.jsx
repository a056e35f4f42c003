import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import BoardArea from '../common/BoardArea';
import Piece from '../common/Piece';
import FittedPhoto from './FittedPhoto';

const PADDING = 14;
const MIN_PHOTO_HEIGHT = 140;
const MAX_PLACEHOLDER_HEIGHT = 230;

const styles = StyleSheet.create({
  card: { padding: PADDING, transform: [{ rotate: '-1deg' }] },
});

/** Teaches a record. Without a `photo` it shows `renderPlaceholder(height)`. */
const StudyCard = ({ photo, renderPlaceholder, title, children }) => (
  <Piece className="my-1 grow justify-center" style={styles.card}>
    <BoardArea
      minHeight={photo ? MIN_PHOTO_HEIGHT : 0}
      maxHeight={photo ? undefined : MAX_PLACEHOLDER_HEIGHT}
    >
      {({ width, height }) =>
        photo ? (
          <FittedPhoto
            {...photo}
            maxWidth={width - 2 * PADDING}
            maxHeight={height}
          />
        ) : (
          renderPlaceholder(height)
        )
      }
    </BoardArea>
    <AppText
      variant="title"
      color="on-piece"
      maxScale={1.15}
      className="mt-2 text-center"
    >
      {title}
    </AppText>
    {children}
  </Piece>
);

export default StudyCard;
