import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import {
  listControlNames,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const ALENDRONATE = buildMedication({
  name: 'Alendronate',
  dose: '70 mg',
  frequency: 'weekly',
  weekdays: [0, 5],
});

test('a late dose is listed at the time of its tick, with its due date', async () => {
  const doseTicks = ['2027-01-01', '2027-01-08'].map(date =>
    buildDoseTick(ALENDRONATE, { date }),
  );
  await renderApp({ records: { medications: [ALENDRONATE], doseTicks } });
  await pressButton('History');
  await pressControl('radio', 'Not checked');
  expect(listControlNames('checkbox')).toEqual([
    'Alendronate, 70 mg, due Sunday, January 3 at 8:00 AM',
  ]);

  await pressControl('checkbox', /^Alendronate/);
  await pressButton('Yes, I took it');
  await pressControl('radio', 'Checked off');

  expect(listControlNames('button', /Alendronate/)[0]).toBe(
    '9:41 AM, Alendronate, 70 mg, due January 3 at 8:00 AM',
  );
});

test('unticking a line opens its dose on Today again', async () => {
  await renderApp({ records: { medications: [ALENDRONATE] } });
  await pressControl('checkbox', /^8:00 AM/);
  await pressButton('History');

  await pressButton(/^9:41 AM, Alendronate/);
  await pressButton('Remove');
  await pressButton('Back');

  expect(listControlNames('checkbox')).toEqual(['8:00 AM, Alendronate, 70 mg']);
});
