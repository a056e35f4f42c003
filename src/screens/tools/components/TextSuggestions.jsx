import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import { useFormField } from '../../../components/form/useFormField';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

/**
 * One-tap fills for the empty text field `name`. They stay after a tap, so that
 * the form does not move and a second tap can correct the first.
 */
const TextSuggestions = ({ name, suggestions }) => {
  const { value, setValue } = useFormField(name);
  const [chosenText, setChosenText] = useState('');

  useAnnouncement(chosenText && `Filled in ${chosenText}`);

  const handlePress = suggestion => {
    setChosenText(suggestion);
    setValue(suggestion);
  };

  if (suggestions.length === 0 || (value !== '' && value !== chosenText)) {
    return null;
  }
  return (
    <View className="-mt-1 flex-row flex-wrap gap-2">
      {suggestions.map(suggestion => (
        <Button
          key={suggestion}
          label={suggestion}
          accessibilityLabel={`Fill in ${suggestion}`}
          variant="tinted"
          isSmall
          className="grow"
          onPress={() => handlePress(suggestion)}
        />
      ))}
    </View>
  );
};

export default TextSuggestions;
