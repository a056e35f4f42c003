import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { View } from 'react-native';
import AppTextInput from '../../../components/AppTextInput';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import { useAppearance } from '../../../context/AppearanceContext';

const LABEL = 'Find anything you saved';

const SearchField = ({ query, onChange, onFocus }) => {
  const { textScale } = useAppearance();

  return (
    <View className="flex-row gap-2">
      <View className="flex-1 justify-center">
        <AppTextInput
          label={LABEL}
          placeholder={textScale > 1 ? 'Search' : LABEL}
          value={query}
          onChangeText={onChange}
          onFocus={onFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          className="pl-12"
        />
        <View className="pointer-events-none absolute left-4">
          <Icon icon={faMagnifyingGlass} color="foreground-muted" size={24} />
        </View>
      </View>
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon={faXmark}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

export default SearchField;
