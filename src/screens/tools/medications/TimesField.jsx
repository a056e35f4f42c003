import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import Button from '../../../components/Button';
import FieldFrame from '../../../components/form/FieldFrame';
import { useEditor } from '../../../components/form/useEditor';
import { useFormField } from '../../../components/form/useFormField';
import RemovableValue from '../../../components/pickers/RemovableValue';
import TimePicker from '../../../components/pickers/TimePicker';
import { setRowTime } from '../../../domain/medicationForm';
import { formatTime } from '../../../utils/times';
import UsualTimes, { USUAL_TIMES } from './UsualTimes';

const formatRow = ({ time, storedTime }) =>
  storedTime === null || storedTime === time
    ? formatTime(time)
    : `${formatTime(time)}\n(was ${formatTime(storedTime)})`;

/**
 * A medication without stored times offers the usual ones as checkboxes. Every
 * other time has a row, so that changing it differs from removing and adding.
 */
const TimesField = () => {
  const { storedRecord } = useEditor();
  const { value: rows, setValue: setRows, error } = useFormField('times');
  // The row that the picker changes, or a new one that it adds.
  const [pickerRow, setPickerRow] = useState(null);
  const hasUsualTimes =
    !storedRecord?.times.length && rows.every(row => row.storedTime === null);
  const times = rows.map(row => row.time);
  const listedRows = rows.filter(
    row => !(hasUsualTimes && USUAL_TIMES.includes(row.time)),
  );

  const removeRow = removedRow =>
    setRows(rows.filter(row => row !== removedRow));

  const handleToggle = time =>
    times.includes(time)
      ? removeRow(rows[times.indexOf(time)])
      : setRows(setRowTime(rows, { storedTime: null }, time));

  const handleAdd = () =>
    setPickerRow({
      time: USUAL_TIMES.find(time => !times.includes(time)) ?? USUAL_TIMES[0],
      storedTime: null,
    });

  const handleConfirm = time => {
    setRows(setRowTime(rows, pickerRow, time));
    setPickerRow(null);
  };

  return (
    <FieldFrame name="times" label="Times" error={error}>
      {hasUsualTimes && (
        <UsualTimes selectedTimes={times} onToggle={handleToggle} />
      )}
      {listedRows.map(row => (
        <RemovableValue
          key={`${row.time} ${row.storedTime}`}
          label={`Change ${formatRow(row)}`}
          text={formatRow(row)}
          icon={faClock}
          removeLabel={`Remove ${formatRow(row)}`}
          onPress={() => setPickerRow(row)}
          onRemove={() => removeRow(row)}
        />
      ))}
      <Button
        label="Add another time"
        icon={faPlus}
        variant="tinted"
        isSmall
        onPress={handleAdd}
      />
      {pickerRow && (
        <TimePicker
          initialTime={pickerRow.time}
          onConfirm={handleConfirm}
          onCancel={() => setPickerRow(null)}
        />
      )}
    </FieldFrame>
  );
};

export default TimesField;
