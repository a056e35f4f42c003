import { useColumnCount } from '../hooks/useColumnCount';
import ChoiceButton from './ChoiceButton';
import Grid from './Grid';

/**
 * A radio group of `{ value, label, accessibilityLabel }` options. It has
 * `columnCount` columns if each can be `minColumnWidth` wide, and otherwise one.
 */
const ChoiceGroup = ({
  label,
  options,
  value,
  columnCount = options.length,
  minColumnWidth,
  textVariant = 'body',
  onChange,
}) => {
  const fittingCount = useColumnCount(minColumnWidth, columnCount);

  return (
    <Grid
      role="radiogroup"
      aria-label={label}
      columnCount={fittingCount === columnCount ? columnCount : 1}
      gap={8}
    >
      {options.map(option => (
        <ChoiceButton
          key={option.value}
          role="radio"
          {...option}
          textVariant={textVariant}
          isSelected={option.value === value}
          onPress={onChange}
        />
      ))}
    </Grid>
  );
};

export default ChoiceGroup;
