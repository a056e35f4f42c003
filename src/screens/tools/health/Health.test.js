import { screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  listControlNames,
  openTool,
  pressButton,
  pressControl,
  resumeAppAt,
  touchElement,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

const buildAppointments = startTimes =>
  startTimes.map(startsAt => buildAppointment({ title: 'Visit', startsAt }));

const openEditor = async buttonName => {
  const context = await renderApp();
  await openTool('Health');
  await pressButton(buttonName);
  return context;
};

const addTime = async (hourText, minuteText, meridiem) => {
  await pressButton('Add a time');
  enterText('Hour', hourText);
  enterText('Minute', minuteText);
  await pressControl('radio', meridiem);
  await pressButton('Use this time');
};

describe('a medication', () => {
  test('stores 9:45 PM, 12:00 PM and 12:00 AM in 24-hour order', async () => {
    const { readTables } = await openEditor('Add a medication');
    enterText('Name', 'Aspirin');

    await addTime('9', '45', 'PM');
    await addTime('12', '00', 'PM');
    await addTime('12', '00', 'AM');
    await pressButton('Save');

    expect((await readTables()).medications).toMatchObject([
      { times: ['00:00', '12:00', '21:45'] },
    ]);
  });

  test('is not daily by default', async () => {
    await openEditor('Add a medication');

    expect(
      screen.getByRole('switch', {
        name: 'I take this every day. Show it on Today',
      }),
    ).not.toBeChecked();
  });

  test('needs a time to show on Today', async () => {
    await openEditor('Add a medication');
    await pressControl('switch', /^I take this every day/);

    await pressButton('Save');

    expect(
      screen.getByText('Please add a time, so that it can show on Today.'),
    ).toBeOnTheScreen();
  });
});

describe('the time picker', () => {
  test('accepts quick repeated touches on a stepper', async () => {
    await openEditor('Add a medication');
    await pressButton('Add a time');

    await touchElement(screen.getByRole('button', { name: 'Minute later' }));
    await touchElement(screen.getByRole('button', { name: 'Minute later' }));

    expect(screen.getByText('8:10 AM')).toBeOnTheScreen();
  });

  test('stays open with a message for invalid minutes', async () => {
    await openEditor('Add a medication');

    await addTime('9', '75', 'AM');

    expect(
      screen.getByText('Please enter minutes from 0 to 59.'),
    ).toBeOnTheScreen();
  });
});

describe('appointments', () => {
  test('store the picked day and time', async () => {
    const { readTables } = await openEditor('Add an appointment');
    enterText('Title', 'Dentist');

    await pressButton('Choose a day');
    await pressButton('Next month');
    await pressControl('radio', 'Tuesday, February 9');
    await pressButton('Use Tuesday, February 9');
    await pressButton('Choose a time');
    await pressButton('Minute later');
    await pressButton('Use this time');
    await pressButton('Save');

    expect((await readTables()).appointments).toMatchObject([
      { startsAt: '2027-02-09T10:05' },
    ]);
  });

  test('are listed soonest first, then past ones', async () => {
    const appointments = buildAppointments([
      '2026-12-15T09:00',
      '2027-03-01T14:00',
      '2027-01-08T09:00',
      '2027-01-09T10:30',
    ]);
    await renderApp({ records: { appointments } });

    await openTool('Health');

    expect(listControlNames('button', /^Visit/)).toEqual([
      'Visit, Tomorrow at 10:30 AM',
      'Visit, Monday, March 1 at 2:00 PM',
      'Visit, Past: Today at 9:00 AM',
      'Visit, Past: Tuesday, December 15, 2026 at 9:00 AM',
    ]);
  });

  test('give way to the next one on Today once they have started', async () => {
    await renderApp({
      records: {
        appointments: buildAppointments([
          '2027-01-08T08:00',
          '2027-01-08T09:45',
          '2027-01-12T10:30',
        ]),
      },
    });
    expect(listControlNames('button', /^Visit/)).toEqual([
      'Visit, Today at 9:45 AM',
    ]);

    await advanceTime(5 * 60_000);

    expect(listControlNames('button', /^Visit/)).toEqual([
      'Visit, Tuesday at 10:30 AM',
    ]);
  });

  test('keep their wall-clock time after travel', async () => {
    await renderApp({
      records: { appointments: buildAppointments(['2027-01-12T10:30']) },
    });

    setTimeZone('Asia/Tokyo');
    await resumeAppAt('2027-01-11T09:00');

    expect(screen.getByText('Tomorrow at 10:30 AM')).toBeOnTheScreen();
  });
});
