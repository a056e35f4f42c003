import { screen } from '@testing-library/react-native';
import {
  buildEmergencyContact,
  buildMedication,
  buildNote,
  buildRoutineItem,
} from '../../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  listControlNames,
  openTab,
  pressButton,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';
import { renderRoute } from '../../../../test/renderScreen';
import { SEARCH_RECORDS } from '../../../../test/searchData';
import { ROUTES } from '../../../constants/routes';
import { createRange } from '../../../utils/arrays';

const enterQuery = async query => {
  enterText('Find anything you saved', query);
  await advanceTime(0);
};

const searchFor = async (query, records = SEARCH_RECORDS) => {
  await renderRoute(ROUTES.TOOLS, { records });
  await enterQuery(query);
};

test('shows the answer on the result of each record type', async () => {
  const expectedLabels = {
    glasses: 'Reading glasses, Bedside table',
    lily: 'Lily, Granddaughter, Birthday: January 9',
    riverside: 'Dr. Patel, Tuesday at 9:15 AM, Riverside Clinic',
    flu: 'Flu shot, Past, Tuesday, October 20, 2026 at 11:00 AM',
    amox: 'Amoxicillin, 500 mg, Finished, Every day until January 5, 8:00 AM',
    wifi: 'Wi-Fi password, tulips1944',
    5550178: 'Tom, 303 555 0178',
    allergies: 'Emergency card, Allergies: Penicillin',
    ferns: 'Water the ferns, In your daily routine',
  };
  await searchFor('', {
    ...SEARCH_RECORDS,
    medications: [
      buildMedication({ name: 'Amoxicillin', endDate: '2027-01-05' }),
    ],
  });

  const labels = {};
  for (const query of Object.keys(expectedLabels)) {
    await enterQuery(query);
    labels[query] = listControlNames('button', /^(?!Back|Clear search)/)[0];
  }

  expect(labels).toEqual(expectedLabels);
});

test('offers a near spelling under "Did you mean"', async () => {
  await searchFor('glases');

  expect(screen.getByText(/Did you mean/)).toBeOnTheScreen();
  expect(screen.getByText('Reading glasses')).toBeOnTheScreen();
});

test("opens the fourth contact with that contact's Call button", async () => {
  await searchFor('dora', {
    emergencyContacts: ['Ann', 'Ben', 'Carl', 'Dora'].map(name =>
      buildEmergencyContact({ name }),
    ),
  });

  await pressButton(/^Dora/);

  expect(listControlNames('button', /^Call/)).toEqual(['Call Dora']);
});

test('offers the tools again when only a deleted routine item would match', async () => {
  await searchFor('walk', {
    routineItems: [buildRoutineItem({ active: false })],
  });

  await pressButton('Show all tools');

  expect(screen.getByRole('button', { name: /^Safety,/ })).toBeOnTheScreen();
});

test('shows the tools again when the tab is reopened', async () => {
  await renderApp();
  await openTab('Memory Tools');
  await enterQuery('zebra');
  await openTab('Today');

  await openTab('Memory Tools');

  expect(screen.getByRole('button', { name: /^Safety,/ })).toBeOnTheScreen();
});

test('reaches every match through "Show more"', async () => {
  await searchFor('trash', { notes: createRange(12).map(() => buildNote()) });

  await pressButton('Show more');

  expect(listControlNames('button', 'Trash day')).toHaveLength(12);
});
