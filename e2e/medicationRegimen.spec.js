const { expect, test } = require('@playwright/test');
const { openApp } = require('./openApp');

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const pressControls = async (app, ...labels) => {
  for (const label of labels) {
    await app.pressElement(
      app.page.getByLabel(label, { exact: true }).filter({ visible: true }),
    );
  }
};

const listDateLabels = (fieldLabel, day) => [
  new RegExp(`^${fieldLabel}:`),
  new RegExp(`^\\w+day, January\\s${day}\\b`),
  /^Use /,
];

const fillEditor = async (app, dose, labels) => {
  await app.enterText('Dose', dose);
  await pressControls(app, ...labels, 'Save');
};

const addMedication = async (app, name, dose, ...labels) => {
  await pressControls(app, 'Add a medication');
  await app.enterText('Name', name);
  await fillEditor(app, dose, labels);
};

const addDifferentDose = async (app, cardLabel, dose, ...labels) => {
  await pressControls(app, cardLabel, 'Add a different dose');
  await fillEditor(app, dose, labels);
};

const enterRegimen = async app => {
  await addMedication(
    app,
    'Warfarin',
    '5 mg',
    'Certain days',
    'Monday',
    'Wednesday',
    'Friday',
    '6:00 PM',
  );
  await addDifferentDose(
    app,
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
  await addMedication(app, 'Prednisone', '30 mg', 'Every day', '8:00 AM');
  await addDifferentDose(
    app,
    /^Prednisone, 30/,
    '20 mg',
    'Instead of 30 mg',
    ...listDateLabels('First day', 11),
  );
  await addDifferentDose(
    app,
    /^Prednisone, 20/,
    '10 mg',
    'Instead of 20 mg',
    ...listDateLabels('First day', 14),
    ...listDateLabels('Last day', 16),
  );
  await addMedication(
    app,
    'Metformin',
    '500 mg',
    'Every day',
    '8:00 AM',
    '6:00 PM',
  );
  await addMedication(app, 'Lisinopril', '10 mg', 'Every day', '8:00 AM');
  await addMedication(app, 'Ibuprofen', '200 mg', 'As needed');
  await addMedication(
    app,
    'Cobalamin',
    '1 ml',
    'Once a month',
    '12:00 PM',
    ...listDateLabels('First day', 10),
  );
  await addMedication(
    app,
    'Amoxicillin',
    '250 mg',
    'Every day',
    '9:00 PM',
    ...listDateLabels('Last day', 14),
  );
  await addMedication(
    app,
    'Alendronate',
    '70 mg',
    'Certain days',
    'Sunday',
    '8:00 AM',
  );

  await pressControls(app, 'Add a medication', 'Every few days');
  await app.enterText('Name', 'Fentanyl');
  await app.enterText('Every how many days?', '3');
  await fillEditor(app, '1 patch', [
    '12:00 PM',
    ...listDateLabels('First day', 9),
  ]);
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

const listCheckboxLabels = page =>
  page
    .getByRole('checkbox')
    .evaluateAll(elements =>
      elements.map(element => element.ariaLabel.replace(/\s/g, ' ')),
    );

test('nine kinds of prescription, entered by a new user, give the right rows for 35 days', async ({
  page,
}) => {
  test.slow();
  const app = await openApp(page, { scenario: 'empty' });
  await app.openTab('Memory Tools');
  await app.pressButton(/^Health/);

  await enterRegimen(app);

  await app.openTab('Today');
  for (let dayIndex = 0; dayIndex < 35; dayIndex++) {
    await expect
      .poll(() => listCheckboxLabels(page), `dayIndex=${dayIndex}`)
      .toEqual(listExpectedRows(dayIndex));
    await expect(
      page.getByLabel('I took this now: Ibuprofen, 200 mg'),
    ).toBeVisible();
    await app.advanceTime(MS_PER_DAY);
  }
});
