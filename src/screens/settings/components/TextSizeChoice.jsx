import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Grid from '../../../components/Grid';
import Icon from '../../../components/Icon';
import { TEXT_SCALES } from '../../../constants/settings';
import { useColumnCount } from '../../../hooks/useColumnCount';

const OPTIONS = [
  { textScale: TEXT_SCALES.standard, label: 'Standard', sampleVariant: 'body' },
  { textScale: TEXT_SCALES.large, label: 'Large', sampleVariant: 'heading' },
  {
    textScale: TEXT_SCALES.extraLarge,
    label: 'Extra large',
    sampleVariant: 'title',
  },
];

const TextSizeChoice = ({ value, onChange }) => {
  const isSideBySide = useColumnCount(106, 3) === 3;

  const renderOption = ({ textScale, label, sampleVariant }) => {
    const isSelected = textScale === value;
    const color = isSelected ? 'on-primary' : 'foreground';
    const layoutClasses = isSideBySide
      ? ''
      : 'flex-row-reverse justify-between px-3';
    const colorClasses = isSelected
      ? 'border-primary bg-primary'
      : 'border-outline bg-surface';
    return (
      <AppPressable
        key={label}
        role="radio"
        label={label}
        aria-checked={isSelected}
        onPress={() => onChange(textScale)}
        className={`grow items-center rounded-[18px] border-2 py-2 ${layoutClasses} ${colorClasses}`}
      >
        <View className="h-11 flex-row items-center gap-1">
          {isSelected && <Icon icon={faCheck} color={color} size={20} />}
          <AppText
            variant={sampleVariant}
            weight="bold"
            color={color}
            maxScale={1}
          >
            Aa
          </AppText>
        </View>
        <AppText
          variant="detail"
          weight="bold"
          color={color}
          maxScale={1.7}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </AppPressable>
    );
  };

  return (
    <Grid
      role="radiogroup"
      aria-label="Text size"
      columnCount={isSideBySide ? 3 : 1}
      gap={6}
    >
      {OPTIONS.map(renderOption)}
    </Grid>
  );
};

export default TextSizeChoice;
