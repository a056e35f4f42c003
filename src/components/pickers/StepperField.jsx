import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import IconButton from '../IconButton';

const LABEL_WIDTH = 72;
const STEPPER_WIDTH = 232;

/** A number that can be typed or stepped. `onStep` receives 1 or -1. */
const StepperField = ({ label, text, onChangeText, onStep }) => {
  const { contentWidth, textScale } = useAppearance();
  const isSideBySide = contentWidth >= LABEL_WIDTH * textScale + STEPPER_WIDTH;
  // Typing replaces the number. iOS ignores `selectTextOnFocus` after a tap.
  const [isSelected, setIsSelected] = useState(false);

  const handleChangeText = nextText => {
    setIsSelected(false);
    onChangeText(nextText);
  };

  return (
    <View
      className={`gap-2 ${isSideBySide ? 'flex-row items-center justify-between' : ''}`}
    >
      <AppText weight="bold">{label}</AppText>
      <View
        className="flex-row gap-2"
        style={{ width: isSideBySide ? STEPPER_WIDTH : contentWidth }}
      >
        <IconButton
          label={`${label} earlier`}
          icon={faMinus}
          debounce="none"
          onPress={() => onStep(-1)}
        />
        <AppTextInput
          label={label}
          variant="heading"
          inputMode="numeric"
          // iOS gives the number pad a Done key only with this.
          enterKeyHint="done"
          value={text}
          selection={isSelected ? { start: 0, end: text.length } : undefined}
          onFocus={() => setIsSelected(true)}
          onChangeText={handleChangeText}
          className="w-0 grow text-center"
        />
        <IconButton
          label={`${label} later`}
          icon={faPlus}
          debounce="none"
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
};

export default StepperField;
