import fc from 'fast-check';
import {
  buildAppointment,
  buildEmergencyContact,
  buildMedication,
  buildNote,
  buildPerson,
} from '../../../dev/scenarios/records';
import { createSearchRunner, SEARCH_RECORDS } from '../../../test/searchData';

const searchTitles = (titles, query) =>
  createSearchRunner({ notes: titles.map(title => buildNote({ title })) })(
    query,
  );

test.each([
  ['Car key', 'keys'],
  ['Batteries', 'battery'],
  ['Reading glasses', ' GLAS '],
  ['Reading glasses', 'glasses reading'],
  ['Sunglasses', 'glasses'],
  ['Wi-Fi password', 'wifi'],
  ['WiFi password', 'wi-fi'],
  ['Vitamin B12', 'B-12'],
  ['Vitamin B-12', 'B-12'],
  ['T.V. remote', 'tv'],
  ['TV remote', 't.v.'],
  ['Old check book', 'checkbook'],
  ['Check book', 'checkb'],
  ['Checkbook', 'check book'],
  ['Plumber 202.555.0199', '2025550199'],
  ['Aspirin 81mg', '81 mg'],
  ['Party on Jan 15th', 'January 15'],
  ['Əliyev', 'aliyev'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['Jose', 'josé'],
  ['O’Brien', "o'brien"],
  ['Hauptstraße', 'strasse'],
  ['李明', '明'],
  ['Анна Иванова', 'ванов'],
  ['مُحَمَّد', 'محمد'],
])('%j is found by %j', (title, query) => {
  expect(searchTitles([title, 'Zebra'], query)).toEqual({
    status: 'exact',
    names: [title],
  });
});

test.each([
  ['tv', 'Next visit'],
  ['andrea', 'Sit and read'],
  ['vitamin d', 'Vitamin C with food'],
  ['reading lamp', 'Reading glasses'],
])('%j finds that title and not %j', (query, otherTitle) => {
  expect(searchTitles([otherTitle, query], query).names).toEqual([query]);
});

test.each([
  ['202 555 0143', '1-202-555-0143'],
  ['202 555 0143', '5550143'],
  ['202 555 0143', '20255'],
  ['+1 202 555 0143', '(202) 555-0143'],
  ['2025550143', '202 555 0143'],
  ['020 7946 0958', '+44 20 7946 0958'],
  ['+44 20 7946 0958', '020 7946 0958'],
])('a contact at %j is found by %j', (phone, query) => {
  const runSearch = createSearchRunner({
    emergencyContacts: [
      buildEmergencyContact({ name: 'Tom', phone: '303 555 0178' }),
      buildEmergencyContact({ name: 'Rosa', phone }),
    ],
  });

  expect(runSearch(query)).toEqual({ status: 'exact', names: ['Rosa'] });
});

test('a word that occurs in any record is not corrected', () => {
  expect(searchTitles(['Carpet', 'Cat food'], 'car food').status).toBe(
    'partial',
  );
});

describe('drugs with similar names', () => {
  const runSearch = createSearchRunner({
    medications: [
      buildMedication({ name: 'Prednisolone', dose: '5 mg' }),
      buildMedication({ name: 'Prednisone', dose: '20 mg' }),
    ],
  });

  test.each([
    ['prednisone', 'exact'],
    ['prednisone 5 mg', 'partial'],
    ['prednizone', 'similar'],
  ])('%j finds only Prednisone, with the status %j', (query, status) => {
    expect(runSearch(query)).toEqual({ status, names: ['Prednisone'] });
  });
});

test.each([
  ['warfarin 5 mg', ['Warfarin A']],
  ['2.5mg', ['Warfarin B']],
  ['25 mg', []],
])('a decimal amount is one number: %j finds %j', (query, expectedNames) => {
  const runSearch = createSearchRunner({
    medications: [
      buildMedication({ name: 'Warfarin B', dose: '2.5 mg' }),
      buildMedication({ name: 'Warfarin A', dose: '5 mg' }),
    ],
  });

  expect(runSearch(query).names).toEqual(expectedNames);
});

describe('the order of matches', () => {
  test('is a name, then other text, then a part of a word', () => {
    const runSearch = createSearchRunner({
      notes: [
        buildNote({ title: 'Dinner', body: 'Roast the turkey' }),
        buildNote({ title: 'Sam', body: 'Has the spare key' }),
        buildNote({ title: 'Keys' }),
      ],
    });

    expect(runSearch('key').names).toEqual(['Keys', 'Sam', 'Dinner']);
  });

  test('is the soonest appointment first, and the latest past one after them', () => {
    const runSearch = createSearchRunner({
      appointments: [
        { title: 'Dentist last year', startsAt: '2026-06-01T10:00' },
        { title: 'Dentist in June', startsAt: '2027-06-01T10:00' },
        { title: 'Dentist at nine', startsAt: '2027-01-08T09:00' },
        { title: 'Cleaning', startsAt: '2027-01-08T15:00', place: 'Dentist' },
      ].map(buildAppointment),
    });

    expect(runSearch('dentist').names).toEqual([
      'Cleaning',
      'Dentist in June',
      'Dentist at nine',
      'Dentist last year',
    ]);
  });

  test('lets only the next of several visits precede a person', () => {
    const runSearch = createSearchRunner({
      people: [buildPerson({ name: 'Rosa' })],
      appointments: ['2027-01-10T12:00', '2027-01-17T12:00'].map(startsAt =>
        buildAppointment({ title: 'Lunch with Rosa', startsAt }),
      ),
    });

    expect(runSearch('rosa').names).toEqual([
      'Lunch with Rosa',
      'Rosa',
      'Lunch with Rosa',
    ]);
  });

  test.each([
    ['where is the key', ['Car key', 'Sam']],
    ['who has the key', ['Sam', 'Car key']],
  ])('follows the question word of %j', (query, expectedNames) => {
    expect(createSearchRunner(SEARCH_RECORDS)(query).names).toEqual(
      expectedNames,
    );
  });

  test('puts a finished medication last', () => {
    const runSearch = createSearchRunner({
      medications: [
        buildMedication({ name: 'Amoxicillin', endDate: '2027-01-07' }),
        buildMedication({ name: 'Warfarin', endDate: '2027-01-08' }),
      ],
    });

    expect(runSearch('pills').names).toEqual(['Warfarin', 'Amoxicillin']);
  });
});

test('"allergies" finds the emergency card before one is saved', () => {
  expect(createSearchRunner({})('allergies').names).toEqual(['emergency card']);
});

test('any title is found by its own decomposed form', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      text => {
        const title = `Zebra ${text}`;

        expect(searchTitles([title], title.normalize('NFD')).names).toContain(
          title,
        );
      },
    ),
    { numRuns: 50 },
  );
});
