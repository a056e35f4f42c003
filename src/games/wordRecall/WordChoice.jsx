import { memo } from 'react';
import { View } from 'react-native';
import ChoiceButton from '../../components/ChoiceButton';

const WordChoice = ({ word, width, isSelected, onPress }) => (
  <View style={{ width }}>
    <ChoiceButton
      role="checkbox"
      label={word}
      value={word}
      isSelected={isSelected}
      onPress={onPress}
    />
  </View>
);

export default memo(WordChoice);
