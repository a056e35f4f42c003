import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Picture from '../../components/Picture';
import Piece from '../common/Piece';
import { PICTURES_BY_NAME } from '../pictureCategories';
import { MIN_UPRIGHT_CARD_HEIGHT } from './boardLayout';

const styles = StyleSheet.create({
  tilted: { transform: [{ rotate: '-2deg' }] },
});

/** The face of the card to sort: a named picture, or a word. */
const ItemCard = ({ item, hasPicture, height }) => {
  const isUpright = height >= MIN_UPRIGHT_CARD_HEIGHT;

  return (
    <Piece
      className={`grow items-center justify-center gap-2 ${isUpright ? '' : 'flex-row'}`}
      style={isUpright ? styles.tilted : undefined}
    >
      {hasPicture && (
        <Picture
          source={PICTURES_BY_NAME[item]}
          size={Math.max(height * 0.56, 60)}
        />
      )}
      <AppText
        variant={hasPicture ? 'heading' : 'display'}
        color="on-piece"
        maxScale={1.3}
      >
        {item}
      </AppText>
    </Piece>
  );
};

export default memo(ItemCard);
