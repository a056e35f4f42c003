import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import AppText from '../AppText';
import AppTextInput from '../AppTextInput';
import IconButton from '../IconButton';

/** A number that can be typed or stepped. `onStep` receives 1 or -1. */
const StepperField = ({ label, text, onChangeText, onStep }) => {
  const { isCompact } = useAppearance();
  // Typing replaces the number. iOS ignores `selectTextOnFocus` after a tap.
  const [isSelected, setIsSelected] = useState(false);

  const handleChangeText = nextText => {
    setIsSelected(false);
    onChangeText(nextText);
  };

  return (
    <View
      className={`gap-2 ${isCompact ? '' : 'flex-row items-center justify-between'}`}
    >
      <AppText weight="bold">{label}</AppText>
      <View
        className={`flex-row items-center gap-2 ${isCompact ? '' : 'w-2/3'}`}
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
