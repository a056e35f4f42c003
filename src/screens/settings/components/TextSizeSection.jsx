import { View } from 'react-native';
import Card from '../../../components/Card';
import Heading from '../../../components/Heading';
import { TEXT_SCALES } from '../../../constants/settings';
import TextSizeOption from './TextSizeOption';

const OPTIONS = [
  { textScale: TEXT_SCALES.standard, label: 'Standard', textVariant: 'body' },
  { textScale: TEXT_SCALES.large, label: 'Large', textVariant: 'heading' },
  {
    textScale: TEXT_SCALES.extraLarge,
    label: 'Extra large',
    textVariant: 'title',
  },
];

/** Has one height at every text scale, so that a press never moves the options. */
const TextSizeSection = ({ value, onChange }) => (
  <Card className="px-4 pb-4">
    <View className="h-14 justify-center">
      <Heading variant="body">Text size</Heading>
    </View>
    <View
      collapsable={false}
      role="radiogroup"
      aria-label="Text size"
      className="gap-2"
    >
      {OPTIONS.map(({ textScale, ...optionProps }) => (
        <TextSizeOption
          key={textScale}
          {...optionProps}
          isSelected={textScale === value}
          onPress={() => onChange(textScale)}
        />
      ))}
    </View>
  </Card>
);

export default TextSizeSection;
