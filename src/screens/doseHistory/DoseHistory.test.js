import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import {
  listControlNames,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { renderScreen } from '../../../test/renderScreen';
import DoseHistory from './DoseHistory';

const ALENDRONATE = buildMedication({
  name: 'Alendronate',
  dose: '70 mg',
  frequency: 'weekly',
  weekdays: [0, 5],
});

const openLateDoses = async doseTicks => {
  await renderScreen(DoseHistory, {
    records: { medications: [ALENDRONATE], doseTicks },
  });
  await pressControl('radio', 'Not checked');
};

test('a late dose is listed at the time of its tick, with its due date', async () => {
  const doseTicks = ['2027-01-01', '2027-01-08'].map(date =>
    buildDoseTick(ALENDRONATE, { date }),
  );
  await openLateDoses(doseTicks);
  expect(listControlNames('checkbox')).toEqual([
    'Alendronate, 70 mg, due Sunday, January 3 at 8:00 AM',
  ]);

  await pressControl('checkbox', /^Alendronate/);
  await pressButton('Yes, I took it');
  await pressControl('radio', 'Checked off');

  expect(listControlNames('button', /Alendronate/)[0]).toBe(
    '9:41 AM, Today, Alendronate, 70 mg, due January 3 at 8:00 AM',
  );
});

test('an open dose states a tick of its day at an unscheduled time', async () => {
  await openLateDoses([
    buildDoseTick(ALENDRONATE, { date: '2027-01-03', doseTime: '09:00' }),
  ]);

  expect(listControlNames('checkbox', /Another dose/)).toEqual([
    'Alendronate, 70 mg, due Sunday, January 3 at 8:00 AM, Another dose was checked off Sunday, January 3 at 9:00 AM, 70 mg',
  ]);
});

test('each tick states its own day', async () => {
  const doseTicks = ['2027-01-03', '2027-01-07', '2027-01-08'].map(date =>
    buildDoseTick(ALENDRONATE, { date }),
  );

  await renderScreen(DoseHistory, {
    records: { medications: [ALENDRONATE], doseTicks },
  });

  expect(
    listControlNames('button', /Alendronate/).map(name => name.split(', ')[1]),
  ).toEqual(['Today', 'Yesterday', 'Jan 3']);
});
