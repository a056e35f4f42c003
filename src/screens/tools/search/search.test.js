import { screen } from '@testing-library/react-native';
import { createSampleScenario } from '../../../../dev/scenarios/areas';
import { buildNote } from '../../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  listControlNames,
  openTab,
  pressButton,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { createRange } from '../../../utils/arrays';

const searchFor = async (query, scenario = createSampleScenario()) => {
  await renderApp(scenario);
  await openTab('Memory Tools');
  enterText('Find anything you saved', query);
  await advanceTime(0);
};

test.each([
  ['glas', 'Reading glasses, Bedside table'],
  ['JOSE', 'José Rivera, Pharmacist'],
  ['o’brien', "Tom O'Brien, Brother"],
  ['metformin', 'Metformin, 500 mg, 8:00 AM, 6:00 PM, Take with food.'],
  ['riverside', 'Eye check, Tuesday at 10:30 AM, Riverside Clinic'],
  ['hdmi', 'Television, Press Input, then choose HDMI 1.'],
  ['5550178', 'Sam Okafor, 202 555 0178, Neighbor'],
  ['ferns', 'Water the ferns, In your daily routine'],
])('%j shows the row %j', async (query, expectedName) => {
  await searchFor(query);

  expect(listControlNames('button')).toEqual(['Clear search', expectedName]);
});

test('opens a match in its editor', async () => {
  await searchFor('glas');

  await pressButton(/^Reading glasses/);

  expect(screen.getByLabelText('Usual location')).toHaveDisplayValue(
    'Bedside table',
  );
});

test('offers the tools again when nothing matches', async () => {
  await searchFor('zebra');

  await pressButton('Show all tools');

  expect(screen.getByRole('button', { name: /^People/ })).toBeOnTheScreen();
});

test('shows the tools again when the tab is reopened', async () => {
  await searchFor('zebra');
  await openTab('Today');

  await openTab('Memory Tools');

  expect(screen.getByRole('button', { name: /^Safety/ })).toBeOnTheScreen();
});

test('reaches every match through "Show more"', async () => {
  await searchFor('trash', {
    records: { notes: createRange(12).map(() => buildNote()) },
  });

  await pressButton('Show more');

  expect(listControlNames('button', 'Trash day')).toHaveLength(12);
});
