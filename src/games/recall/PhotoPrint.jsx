import { memo } from 'react';
import BoardArea from '../common/BoardArea';
import Piece from '../common/Piece';
import FittedPhoto from './FittedPhoto';

const BORDER_WIDTH = 8;

/** A photo in a light border, without a caption. `photo` comes from `usePhoto`. */
const PhotoPrint = ({ photo, minHeight }) => (
  <BoardArea minHeight={minHeight}>
    {({ width, height }) => (
      <Piece style={{ padding: BORDER_WIDTH }}>
        <FittedPhoto
          {...photo}
          maxWidth={width - 2 * BORDER_WIDTH}
          maxHeight={height - 2 * BORDER_WIDTH}
        />
      </Piece>
    )}
  </BoardArea>
);

export default memo(PhotoPrint);
