import { buildAppointment } from '../../../../dev/scenarios/records';
import {
  enterText,
  listControlNames,
  pressButton,
  pressControl,
} from '../../../../test/actions';
import { renderScreen } from '../../../../test/renderScreen';
import Health from './Health';

const openAppointments = async appointments => {
  const context = await renderScreen(Health, { records: { appointments } });
  await pressControl('radio', 'Appointments');
  return context;
};

test('two more taps turn an appointment into twelve weekly visits', async () => {
  const { readTables } = await openAppointments([]);
  await pressButton('Add an appointment');
  enterText('Title', 'Therapy');
  await pressButton('Choose a day');
  await pressButton('Use Friday, January 8');
  await pressButton('Choose a time');
  await pressButton(/^Use /);

  await pressControl('radio', 'Every week');
  await pressControl('radio', '12 visits');
  await pressButton('Save');

  const { appointments } = await readTables();
  expect(appointments).toHaveLength(12);
  expect(appointments.at(-1).startsAt).toBe('2027-03-26T10:00');
});

test('deleting a visit offers the later ones too', async () => {
  await openAppointments(
    ['08', '15', '22'].map(day =>
      buildAppointment({
        title: 'Therapy',
        startsAt: `2027-01-${day}T15:30`,
        seriesId: 'series',
      }),
    ),
  );
  await pressButton(/^Therapy, Friday, January 15/);
  await pressButton('Delete this appointment');

  await pressButton('Delete this and 1 later visit');

  expect(listControlNames('button', /^Therapy/)).toEqual([
    'Therapy, Today at 3:30 PM',
  ]);
});
