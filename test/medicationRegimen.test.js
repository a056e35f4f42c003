import { screen } from '@testing-library/react-native';
import { createRange } from '../src/utils/arrays';
import {
  enterText,
  listControlNames,
  openTab,
  openTool,
  pressElement,
  resumeAppAt,
} from './actions';
import { renderApp } from './renderApp';

const TIMEOUT_MS = 180_000;

// A query by label takes a fraction of the time of one by role.
const pressControls = async (...labels) => {
  for (const label of labels) {
    await pressElement(screen.getByLabelText(label));
  }
};

const listDateLabels = (fieldLabel, day) => [
  new RegExp(`^${fieldLabel}:`),
  new RegExp(`^\\w+day, January ${day}\\b`),
  /^Use /,
];

const fillEditor = async (dose, labels) => {
  enterText('Dose', dose);
  await pressControls(...labels, 'Save');
};

const addMedication = async (name, dose, ...labels) => {
  await pressControls('Add a medication');
  enterText('Name', name);
  await fillEditor(dose, labels);
};

const addDifferentDose = async (cardLabel, dose, ...labels) => {
  await pressControls(cardLabel, 'Add a different dose');
  await fillEditor(dose, labels);
};

// The list renders only its first rows here, so the names descend.
const enterRegimen = async () => {
  await addMedication(
    'Warfarin',
    '5 mg',
    'Certain days',
    'Monday',
    'Wednesday',
    'Friday',
    '6:00 PM',
  );
  await addDifferentDose(
    /^Warfarin/,
    '2.5 mg',
    'As well as 5 mg',
    'Certain days',
    'Sunday',
    'Tuesday',
    'Thursday',
    'Saturday',
    '6:00 PM',
  );
  await addMedication('Prednisone', '30 mg', 'Every day', '8:00 AM');
  await addDifferentDose(
    /^Prednisone, 30/,
    '20 mg',
    'Instead of 30 mg',
    ...listDateLabels('First day', 11),
  );
  await addDifferentDose(
    /^Prednisone, 20/,
    '10 mg',
    'Instead of 20 mg',
    ...listDateLabels('First day', 14),
    ...listDateLabels('Last day', 16),
  );
  await addMedication('Metformin', '500 mg', 'Every day', '8:00 AM', '6:00 PM');
  await addMedication('Lisinopril', '10 mg', 'Every day', '8:00 AM');
  await addMedication('Ibuprofen', '200 mg', 'As needed');
  await addMedication(
    'Cobalamin',
    '1 ml',
    'Once a month',
    '12:00 PM',
    ...listDateLabels('First day', 10),
  );
  await addMedication(
    'Amoxicillin',
    '250 mg',
    'Every day',
    '9:00 PM',
    ...listDateLabels('Last day', 14),
  );
  await addMedication(
    'Alendronate',
    '70 mg',
    'Certain days',
    'Sunday',
    '8:00 AM',
  );

  await pressControls('Add a medication', 'Every few days');
  enterText('Name', 'Fentanyl');
  enterText('Every how many days?', '3');
  await fillEditor('1 patch', ['12:00 PM', ...listDateLabels('First day', 9)]);
};

/** Day 0 is Friday, January 8. */
const listExpectedRows = dayIndex => {
  const weekday = (dayIndex + 5) % 7;
  const taperDose = ['30 mg', '20 mg', '10 mg'][Math.floor(dayIndex / 3)];
  return [
    weekday === 0 && '8:00 AM, Alendronate, 70 mg',
    '8:00 AM, Lisinopril, 10 mg',
    '8:00 AM, Metformin, 500 mg',
    taperDose && `8:00 AM, Prednisone, ${taperDose}`,
    [2, 33].includes(dayIndex) && '12:00 PM, Cobalamin, 1 ml',
    dayIndex % 3 === 1 && '12:00 PM, Fentanyl, 1 patch',
    '6:00 PM, Metformin, 500 mg',
    `6:00 PM, Warfarin, ${[1, 3, 5].includes(weekday) ? '5 mg' : '2.5 mg'}`,
    dayIndex < 7 && '9:00 PM, Amoxicillin, 250 mg',
  ].filter(Boolean);
};

test(
  'nine kinds of prescription, entered through the screens, give the right rows for 35 days',
  async () => {
    await renderApp();
    await openTool('Health');

    await enterRegimen();

    await openTab('Today');
    for (const dayIndex of createRange(35)) {
      await resumeAppAt(new Date(2027, 0, 8 + dayIndex, 9, 45).toISOString());
      expect({ dayIndex, rows: listControlNames('checkbox') }).toEqual({
        dayIndex,
        rows: listExpectedRows(dayIndex),
      });
      expect(
        screen.getByLabelText('I took this now: Ibuprofen, 200 mg'),
      ).toBeOnTheScreen();
    }
  },
  TIMEOUT_MS,
);
