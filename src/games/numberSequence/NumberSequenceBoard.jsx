import Abacus from 'fluentui-emoji/icons/flat/abacus.svg';
import AppText from '../../components/AppText';
import FadeIn from '../../components/FadeIn';
import { useAppearance } from '../../context/AppearanceContext';
import { isAllCorrect } from '../../domain/scoring';
import ShowingCard from '../common/ShowingCard';
import DigitSlots from './DigitSlots';
import Keypad from './Keypad';
import { scoreTurn } from './rules';

const NumberSequenceBoard = ({
  turn,
  phase,
  stepIndex,
  isBlank,
  answer,
  onInput,
}) => {
  const { isShortScreen } = useAppearance();
  const { digits } = turn;

  if (phase === 'ready' || phase === 'showing') {
    return (
      <ShowingCard
        items={digits}
        phase={phase}
        stepIndex={stepIndex}
        isBlank={isBlank}
        picture={Abacus}
        accent="violet"
        textVariant="digit"
      />
    );
  }

  if (phase === 'answering') {
    return (
      <FadeIn
        key={phase}
        isGrowing
        className={`justify-center ${isShortScreen ? 'gap-2' : 'gap-6'}`}
      >
        <DigitSlots
          label="Your answer"
          digits={answer}
          slotCount={digits.length}
          activeIndex={answer.length}
          accent="violet"
        />
        <Keypad onInput={onInput} />
      </FadeIn>
    );
  }

  const renderRow = (label, rowDigits, accent) => (
    <>
      <AppText
        aria-hidden
        weight="bold"
        maxScale={1.4}
        className="pt-3 text-center"
      >
        {label}
      </AppText>
      <DigitSlots
        label={label}
        digits={rowDigits}
        slotCount={digits.length}
        accent={accent}
      />
    </>
  );

  return (
    <FadeIn key={phase} isGrowing className="justify-center gap-3">
      {renderRow('The numbers were', digits, 'primary')}
      {answer.length > 0 &&
        !isAllCorrect(scoreTurn(turn, answer)) &&
        renderRow('Your answer', answer, 'neutral')}
    </FadeIn>
  );
};

export default NumberSequenceBoard;
