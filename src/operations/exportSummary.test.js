import {
  buildDoseTick,
  buildEmergencyCard,
  buildGameResult,
  buildMedication,
  buildSession,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { MEDICAL_STATEMENT, SCORE_NOTE } from '../constants/text';
import { exportSummary } from './exportSummary';

const ALL_OPTIONS = { includesMedications: true, includesIdentity: true };

const exportFile = async (records, options = ALL_OPTIONS) => {
  const { device, store } = await createTestStore({ records });
  await store.dispatch(exportSummary(options));
  return device.sharedFiles[0];
};

const exportText = async (records, options) =>
  (await exportFile(records, options)).text
    .replace(/<\/?(span|wbr|b)\b[^>]*>/g, '')
    .replace(/(<[^>]*>|\s)+/g, ' ');

test('names the file after the app and the local date', async () => {
  jest.setSystemTime(new Date('2027-01-08T23:30:00-05:00'));

  const { fileName } = await exportFile();

  expect(fileName).toBe('Memory Porch summary 2027-01-08.pdf');
});

test.each([
  ['the date range', 'December 10, 2026 to January 8, 2027'],
  ['the counts', 'Sessions 1 Days played 2 of 30 Streak 2 days in a row'],
  [
    'the games behind a score',
    'Attention 60 Color Sequence (0 plays), Number Sequence (2 plays)',
  ],
  ['a score of 0 as a score', 'Executive function 0 '],
  [
    'a domain with only older results',
    'Memory Not played yet in the last 30 days',
  ],
  [
    'the longest span',
    'Number Sequence. Longest sequence: 6 numbers. The 30 days before: 5.',
  ],
  ['the note on scores', SCORE_NOTE],
  ['the medical statement', MEDICAL_STATEMENT],
])('states %s', async (_, expectedText) => {
  const session = buildSession();
  const gameResults = [
    {
      gameId: 'numberSequence',
      accuracy: 0.5,
      longestSpan: 4,
      sessionId: session.id,
    },
    {
      gameId: 'numberSequence',
      accuracy: 0.7,
      longestSpan: 6,
      playedDate: '2027-01-07',
    },
    { gameId: 'numberSequence', longestSpan: 5, playedDate: '2026-12-09' },
    { gameId: 'categorySort', accuracy: 0 },
    { gameId: 'memoryMatch', playedDate: '2026-06-01' },
  ].map(buildGameResult);

  expect(await exportText({ sessions: [session], gameResults })).toContain(
    expectedText,
  );
});

test.each([
  ['includesMedications', 'Metformin'],
  ['includesIdentity', 'Helen Diaz'],
  ['includesIdentity', 'Penicillin'],
])('without %s, omits %s', async (optionName, privateText) => {
  const records = {
    medications: [buildMedication()],
    emergencyCards: [buildEmergencyCard({ allergies: 'Penicillin' })],
  };

  expect(
    await exportText(records, { ...ALL_OPTIONS, [optionName]: false }),
  ).not.toContain(privateText);
});

test.each([
  ['Penicillin', 'Name: Helen Diaz Allergies: Penicillin'],
  ['', 'Name: Helen Diaz Allergies: Not entered'],
])('prints allergies="%s" as "%s"', async (allergies, expectedText) => {
  expect(
    await exportText({ emergencyCards: [buildEmergencyCard({ allergies })] }),
  ).toContain(expectedText);
});

test('states that a requested medication list is empty', async () => {
  expect(await exportText()).toContain('none entered in the app');
});

test('prints a weekly and a daily medication of one time, each with its schedule', async () => {
  const text = await exportText({
    medications: [
      buildMedication(),
      buildMedication({
        name: 'Alendronate',
        dose: '70 mg',
        frequency: 'weekly',
        weekdays: [0],
      }),
    ],
  });

  expect(text).toContain('Alendronate, 70 mg Sundays, 8:00 AM');
  expect(text).toContain('Metformin, 500 mg Every day, 8:00 AM');
});

test('omits a finished medication', async () => {
  const text = await exportText({
    medications: [buildMedication({ endDate: '2027-01-07' })],
  });

  expect(text).not.toContain('Metformin');
});

test('lists the days of a replaced amount under its replacement only', async () => {
  const replaced = buildMedication({ endDate: '2027-01-07' });
  const medications = [
    replaced,
    buildMedication({
      dose: '850 mg',
      startDate: '2027-01-08',
      endDate: '2027-01-14',
    }),
    buildMedication({ dose: '1 g', startDate: '2027-01-15' }),
    buildMedication({ name: 'Aspirin', startDate: '2027-01-08' }),
  ];
  const doseTicks = [buildDoseTick(replaced, { date: '2027-01-07' })];

  const text = await exportText({ medications, doseTicks });

  expect(text.match(/Checked off as [^.]*/g)).toEqual([
    'Checked off as Metformin, 500 mg on 1 day: January 7',
  ]);
});

test('lists the checked-off days of the last 30 only', async () => {
  const medication = buildMedication();
  const doseTicks = ['2026-12-09', '2026-12-10', '2027-01-08'].map(date =>
    buildDoseTick(medication, { date }),
  );

  expect(await exportText({ medications: [medication], doseTicks })).toContain(
    'Checked off on 2 days: December 10, January 8.',
  );
});

test('escapes every text that the user entered', async () => {
  const markup = '<i>A&D';
  const medication = buildMedication({
    name: markup,
    dose: markup,
    notes: markup,
  });

  const { text } = await exportFile({
    medications: [medication],
    doseTicks: [buildDoseTick(medication, { name: `${markup} old` })],
    emergencyCards: [buildEmergencyCard({ name: markup, allergies: markup })],
  });

  expect(text.match(/&lt;i&gt;A&amp;D/g)).toHaveLength(7);
});
