import {
  buildEmergencyCard,
  buildEmergencyContact,
  buildMedication,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { loadEmergencyCard } from './emergencyCard';

/** Resolves the card's entries by section title. */
const loadEntries = async (records, currentDateTime = '2027-01-08T09:41') => {
  const { runQuery } = await createTestStore({ records });
  const { content } = await runQuery(loadEmergencyCard, { currentDateTime });
  return Object.fromEntries(
    content.sections.map(({ title, entries }) => [title, entries]),
  );
};

test.each([
  ['no saved card', []],
  ['blank fields', [buildEmergencyCard()]],
])(
  'with %s, says that allergies and medications are not entered',
  async (_, emergencyCards) => {
    expect(await loadEntries({ emergencyCards })).toEqual({
      Allergies: [{ text: 'Not entered' }],
      Medications: [{ text: 'Not entered' }],
    });
  },
);

test('puts each saved field under its title', async () => {
  const card = buildEmergencyCard({
    allergies: 'Penicillin',
    conditions: 'Diabetes',
    doctor: 'Dr. Patel',
    address: '12 Maple Street',
  });

  expect(await loadEntries({ emergencyCards: [card] })).toMatchObject({
    Allergies: [{ text: 'Penicillin' }],
    Conditions: [{ text: 'Diabetes' }],
    Doctor: [{ text: 'Dr. Patel' }],
    'Home address': [{ text: '12 Maple Street' }],
  });
});

test('lists a weekly and a daily medication, each with its schedule', async () => {
  const times = ['08:00'];
  const medications = [
    buildMedication({
      name: 'Warfarin',
      dose: '5 mg',
      frequency: 'daily',
      times,
    }),
    buildMedication({
      name: 'Alendronate',
      dose: '70 mg',
      frequency: 'weekly',
      weekdays: [0],
      times,
    }),
  ];

  expect((await loadEntries({ medications })).Medications).toEqual([
    {
      text: 'Alendronate, 70\u00A0mg',
      detail: expect.stringMatching(/^Sundays, 8:00\sAM$/),
    },
    {
      text: 'Warfarin, 5\u00A0mg',
      detail: expect.stringMatching(/^Every day, 8:00\sAM$/),
    },
  ]);
});

test.each([
  ['2027-01-08T03:59', ['Amoxicillin', 'Warfarin']],
  ['2027-01-08T04:00', ['Warfarin']],
])(
  'at %s, after a course that ended on January 7, lists %j',
  async (currentDateTime, expectedNames) => {
    const medications = [
      buildMedication({ name: 'Amoxicillin', dose: '', endDate: '2027-01-07' }),
      buildMedication({ name: 'Warfarin', dose: '' }),
    ];

    const entries = await loadEntries({ medications }, currentDateTime);

    expect(entries.Medications.map(entry => entry.text)).toEqual(expectedNames);
  },
);

test("lists the contacts in the user's order, with grouped numbers", async () => {
  const emergencyContacts = [
    buildEmergencyContact({
      name: 'Rosa',
      relationship: 'Daughter',
      phone: '2025550143',
      order: 1,
    }),
    buildEmergencyContact({
      name: 'Sam',
      relationship: '',
      phone: '911',
      order: 0,
    }),
  ];

  expect(
    (await loadEntries({ emergencyContacts }))['Emergency contacts'],
  ).toEqual([
    { text: 'Sam', detail: '911' },
    { text: 'Rosa, Daughter', detail: '202 555 0143' },
  ]);
});
