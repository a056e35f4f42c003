import { screen } from '@testing-library/react-native';
import { buildRoutineItem } from '../../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  listControlNames,
  pressButton,
  pressControl,
  pressElement,
  resumeAppAt,
  touchElement,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

const renderWithItem = fields =>
  renderApp({ records: { routineItems: [buildRoutineItem(fields)] } });

const getCheckbox = () => screen.getByRole('checkbox');

const pressCheckbox = () => pressElement(getCheckbox());

describe('ticking', () => {
  test('shows the time', async () => {
    await renderWithItem();

    await pressCheckbox();

    expect(screen.getByText('Done at 9:41 AM')).toBeOnTheScreen();
  });

  test('a second press deletes the tick', async () => {
    const { readTables } = await renderWithItem();
    await pressCheckbox();

    await pressCheckbox();

    expect((await readTables()).routineTicks).toEqual([]);
  });

  test('two touches 150 ms apart leave the box ticked', async () => {
    await renderWithItem();

    await touchElement(getCheckbox());
    await advanceTime(150);
    await touchElement(getCheckbox());

    expect(getCheckbox()).toBeChecked();
  });

  test.each([
    ['Keep it', true],
    ['Remove', false],
  ])(
    'unticking a medication asks first, and "%s" leaves checked=%s',
    async (answer, checked) => {
      await renderWithItem({ category: 'medication' });
      await pressCheckbox();

      await pressCheckbox();
      await pressButton(answer);

      expect(screen.getByRole('checkbox', { checked })).toBeOnTheScreen();
    },
  );

  test('a failed write leaves the box empty and says so', async () => {
    const { device } = await renderWithItem();
    device.failingCalls = ['database.write'];

    await pressCheckbox();

    expect(getCheckbox()).not.toBeChecked();
    expect(
      screen.getByText("Couldn't save that. Please try again."),
    ).toBeOnTheScreen();
  });
});

describe('the local day', () => {
  const tickBeforeMidnight = async () => {
    jest.setSystemTime(new Date('2027-01-08T23:58'));
    const context = await renderWithItem();
    await pressCheckbox();
    return context;
  };

  test.each([
    ['is resumed at 00:02', () => resumeAppAt('2027-01-09T00:02')],
    ['stays open past midnight', () => advanceTime(2 * 60_000)],
  ])('starts with empty boxes when the app %s', async (_, passMidnight) => {
    await tickBeforeMidnight();

    await passMidnight();

    expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
    expect(getCheckbox()).not.toBeChecked();
  });

  test('gets the ticks made after midnight', async () => {
    const { readTables } = await tickBeforeMidnight();
    await resumeAppAt('2027-01-09T00:02');

    await pressCheckbox();

    expect((await readTables()).routineTicks).toMatchObject([
      { date: '2027-01-08' },
      { date: '2027-01-09' },
    ]);
  });

  test('keeps its tick when 00:30 repeats in Havana', async () => {
    setTimeZone('America/Havana');
    jest.setSystemTime(new Date('2026-11-01T00:30-04:00'));
    await renderWithItem();
    await pressCheckbox();

    await resumeAppAt('2026-11-01T00:30-05:00');

    expect(getCheckbox()).toBeChecked();
  });
});

describe('suggestions', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Add Drink some water');
  });

  test('one tap adds an item and keeps the other four', () => {
    expect(listControlNames('checkbox')).toEqual(['Drink some water']);
    expect(listControlNames('button', /^Add [A-Z]/)).toHaveLength(4);
  });

  test('leave Today on the next day', async () => {
    await resumeAppAt('2027-01-09T09:00');

    expect(listControlNames('button', /^Add [A-Z]/)).toEqual([]);
  });

  test('remain inside "Add item"', async () => {
    await resumeAppAt('2027-01-09T09:00');

    await pressButton('Add item');
    await pressButton('Add Rest for a while');

    expect(listControlNames('checkbox')).toEqual([
      'Drink some water',
      'Rest for a while',
    ]);
  });
});

describe('editing', () => {
  const openRoutine = async () => {
    const context = await renderApp({
      records: {
        routineItems: ['Walk', 'Stretch'].map(label =>
          buildRoutineItem({ label }),
        ),
      },
    });
    await pressButton('Edit routine');
    return context;
  };

  test('adds an item last, with its category', async () => {
    await openRoutine();

    await pressButton('Add item');
    enterText('What to do each day', 'Lunch');
    await pressControl('radio', 'Meals');
    await pressButton('Save');

    expect(listControlNames('button', /, (Movement|Meals)$/)).toEqual([
      'Walk, Movement',
      'Stretch, Movement',
      'Lunch, Meals',
    ]);
  });

  test('moves an item up', async () => {
    await openRoutine();

    await pressButton('Move up, Stretch');
    await pressButton('Back');

    expect(listControlNames('checkbox')).toEqual(['Stretch', 'Walk']);
  });

  test('removes an item', async () => {
    await openRoutine();

    await pressButton('Walk, Movement');
    await pressButton('Delete this routine item');
    await pressButton('Delete');
    await pressButton('Back');

    expect(listControlNames('checkbox')).toEqual(['Stretch']);
  });
});
