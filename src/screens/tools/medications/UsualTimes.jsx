import ChoiceButton from '../../../components/ChoiceButton';
import Grid from '../../../components/Grid';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { formatTime } from '../../../utils/times';

export const USUAL_TIMES = ['08:00', '12:00', '18:00', '21:00'];

const UsualTimes = ({ selectedTimes, onToggle }) => {
  const columnCount = useColumnCount(130, 2);

  return (
    <Grid columnCount={columnCount} gap={8}>
      {USUAL_TIMES.map(time => (
        <ChoiceButton
          key={time}
          role="checkbox"
          label={formatTime(time)}
          value={time}
          textVariant="body"
          isSelected={selectedTimes.includes(time)}
          onPress={onToggle}
        />
      ))}
    </Grid>
  );
};

export default UsualTimes;
