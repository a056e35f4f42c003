import { useColumnCount } from '../hooks/useColumnCount';
import ChoiceGroup from './ChoiceGroup';

const MIN_COLUMN_WIDTH = 160;

/** A `ChoiceGroup` with smaller text, so that two long labels fit a 360 pt screen. */
const TwoColumnChoice = groupProps => {
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, 2);

  return (
    <ChoiceGroup
      {...groupProps}
      columnCount={columnCount}
      minColumnWidth={MIN_COLUMN_WIDTH}
      textVariant={columnCount === 2 ? 'detail' : 'label'}
    />
  );
};

export default TwoColumnChoice;
