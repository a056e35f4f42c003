import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import { normalizeSpaces, setClock } from '../../../test/doseStore';
import { getLateTickConfirmation, getTickConfirmation } from './confirmations';
import { listDoseRows } from './doseRows';

const WARFARIN = buildMedication({
  name: 'Warfarin',
  dose: '5 mg',
  times: ['18:00'],
});
const OTHER_WARFARIN = buildMedication({
  name: 'Warfarin',
  dose: '1 mg',
  times: ['15:00'],
});
const [ROW] = listDoseRows([WARFARIN], [], '2027-01-08');

const EARLY_TEXT = 'This dose of Warfarin is for later: today at 6:00 PM.';
const RECENT_TEXT = 'Warfarin was checked off today at 3:00 PM, 1 mg.';

const getMessage = (getConfirmation, time, tickedMedications) => {
  const ticks = tickedMedications.map(medication => buildDoseTick(medication));
  const confirmation = getConfirmation(
    ROW,
    setClock(`2027-01-08T${time}`),
    ticks,
  );
  return confirmation && normalizeSpaces(confirmation.message);
};

test.each([
  ['15:59', EARLY_TEXT],
  ['16:00', null],
  ['23:00', null],
])('ticking a 6:00 PM dose at %s asks: %s', (time, expected) => {
  expect(getMessage(getTickConfirmation, time, [])).toBe(expected);
});

test.each([
  ['15:30', `${EARLY_TEXT} ${RECENT_TEXT}`],
  ['16:59', RECENT_TEXT],
  ['17:00', null],
])(
  'after a 3:00 PM tick under the name, ticking at %s asks: %s',
  (time, expected) => {
    expect(getMessage(getTickConfirmation, time, [OTHER_WARFARIN])).toBe(
      expected,
    );
  },
);

test('a recent tick under another name asks nothing', () => {
  expect(
    getMessage(getTickConfirmation, '16:30', [
      { ...OTHER_WARFARIN, name: 'Aspirin' },
    ]),
  ).toBeNull();
});

test('the question in History also states a recent tick', () => {
  expect(
    getMessage(getLateTickConfirmation, '16:30', [OTHER_WARFARIN]),
  ).toContain(RECENT_TEXT);
});
