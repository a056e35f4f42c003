import { useColumnCount } from '../hooks/useColumnCount';
import ChoiceButton from './ChoiceButton';
import Grid from './Grid';

/** Like `ChoiceGroup`, with smaller text, so that two long labels fit a 360 pt screen. */
const TwoColumnChoice = ({ label, options, value, onChange }) => {
  const columnCount = useColumnCount(160, 2);

  return (
    <Grid
      role="radiogroup"
      aria-label={label}
      columnCount={columnCount}
      gap={8}
    >
      {options.map(option => (
        <ChoiceButton
          key={option.value}
          role="radio"
          {...option}
          textVariant={columnCount === 2 ? 'detail' : 'label'}
          isSelected={option.value === value}
          onPress={onChange}
        />
      ))}
    </Grid>
  );
};

export default TwoColumnChoice;
