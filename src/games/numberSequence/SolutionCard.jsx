import AppText from '../../components/AppText';
import { splitIntoChunks } from '../../utils/arrays';
import Piece from '../common/Piece';

const MAX_LINE_LENGTH = 5;

const formatDigits = digits => {
  const lineCount = Math.ceil(digits.length / MAX_LINE_LENGTH);
  return splitIntoChunks(digits, Math.ceil(digits.length / lineCount))
    .map(lineDigits => lineDigits.join(''))
    .join('\n');
};

/** Covers its parent with the correct sequence. */
const SolutionCard = ({ digits }) => (
  <Piece
    accessible
    role="img"
    aria-label={`The numbers were: ${digits.join(', ')}`}
    className="absolute inset-0 items-center justify-center"
  >
    <AppText color="on-piece-muted" maxScale={1.4}>
      The numbers were
    </AppText>
    <AppText
      variant="word"
      color="piece-accent"
      className="pl-5 text-center tracking-[20px]"
    >
      {formatDigits(digits)}
    </AppText>
  </Piece>
);

export default SolutionCard;
