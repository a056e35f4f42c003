import ChoiceButton from '../../../components/ChoiceButton';
import FieldFrame from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import Grid from '../../../components/Grid';
import { WEEKDAY_NAMES } from '../../../domain/schedule';
import { useColumnCount } from '../../../hooks/useColumnCount';

const WeekdaysField = () => {
  const columnCount = Math.max(2, useColumnCount(84, 4));
  const {
    value: weekdays,
    setValue: setWeekdays,
    error,
  } = useFormField('weekdays');

  const handleToggle = weekday =>
    setWeekdays(
      weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday].sort(),
    );

  return (
    <FieldFrame name="weekdays" label="Which days?" error={error}>
      <Grid columnCount={columnCount} gap={8}>
        {WEEKDAY_NAMES.map((name, weekday) => (
          <ChoiceButton
            key={name}
            role="checkbox"
            label={name.slice(0, 3)}
            accessibilityLabel={name}
            value={weekday}
            textVariant="body"
            isSelected={weekdays.includes(weekday)}
            onPress={handleToggle}
          />
        ))}
      </Grid>
    </FieldFrame>
  );
};

export default WeekdaysField;
