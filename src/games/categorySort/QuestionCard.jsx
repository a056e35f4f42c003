import { faRightLeft } from '@fortawesome/free-solid-svg-icons/faRightLeft';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Piece from '../common/Piece';
import { MIN_UPRIGHT_CARD_HEIGHT } from './boardLayout';

/** Announces the question that applies from the next card on. */
const QuestionCard = ({ question, frame }) => {
  const isUpright = frame.height >= MIN_UPRIGHT_CARD_HEIGHT;

  return (
    <Piece
      tone="chosen"
      className="absolute items-center justify-center gap-2 px-2"
      style={frame}
    >
      {isUpright && <Icon icon={faRightLeft} color="on-piece" size={36} />}
      <AppText
        variant={isUpright ? 'title' : 'heading'}
        color="on-piece"
        maxScale={1.1}
        className="text-center"
      >
        {question}
      </AppText>
    </Piece>
  );
};

export default QuestionCard;
