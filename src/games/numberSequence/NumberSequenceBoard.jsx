import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import DigitCard from './DigitCard';
import DigitSlots from './DigitSlots';
import Keypad from './Keypad';
import SolutionCard from './SolutionCard';

/** The slots stay above the keypad, which a card covers while it takes no input. */
const NumberSequenceBoard = ({
  turn: { items },
  phase,
  stepIndex,
  isBlank,
  answer,
  onInput,
}) => {
  const { isShortScreen } = useAppearance();
  const isAnswering = phase === 'answering';
  const activeIndex = { showing: stepIndex, answering: answer.length }[phase];

  return (
    <View
      className={`my-auto max-h-[640px] grow ${isShortScreen ? 'gap-2' : 'gap-5'}`}
    >
      <DigitSlots
        expectedDigits={items}
        enteredDigits={answer}
        activeIndex={activeIndex}
        isMarked={phase === 'feedback'}
      />
      <View className="grow">
        <View
          aria-hidden={!isAnswering}
          className={`grow ${isAnswering ? '' : 'opacity-0'}`}
        >
          <Keypad onInput={onInput} />
        </View>
        {(phase === 'leadIn' || phase === 'showing') && (
          <DigitCard
            digit={phase === 'showing' && !isBlank ? items[stepIndex] : null}
          />
        )}
        {phase === 'feedback' && <SolutionCard digits={items} />}
      </View>
    </View>
  );
};

export default NumberSequenceBoard;
