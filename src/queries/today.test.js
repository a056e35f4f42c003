import {
  buildAppointment,
  buildEmergencyCard,
  buildEmergencyContact,
  buildGameResult,
  getRelativeDate,
  buildObjectPlace,
  buildPerson,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { listSetupSteps } from '../domain/setup';
import { listUpcomingEvents } from '../domain/upcomingEvents';
import { createRange } from '../utils/arrays';
import { getDatePart } from '../utils/dates';
import { loadToday } from './today';

const loadWithRecords = async (records, currentDate = '2027-01-08') => {
  const { runQuery } = await createTestStore({ records });
  return runQuery(loadToday, { currentDate });
};

const buildAppointments = startTimes =>
  startTimes.map(startsAt => buildAppointment({ startsAt }));

describe('"Coming up"', () => {
  const listEvents = async (records, currentDateTime = '2027-01-08T09:41') => {
    const { upcomingRecords } = await loadWithRecords(
      records,
      getDatePart(currentDateTime),
    );
    return listUpcomingEvents(upcomingRecords, currentDateTime).map(
      ({ appointment, date, person }) =>
        appointment?.startsAt ?? `${date} ${person.name}`,
    );
  };

  const OTHER_START_TIMES = [
    '2027-01-20T10:00',
    '2027-01-10T00:00',
    '2027-01-07T23:59',
  ];

  test.each([
    [
      'both days are listed in full',
      [
        '2027-01-08T00:00',
        '2027-01-08T09:00',
        '2027-01-09T08:00',
        '2027-01-09T23:58',
        '2027-01-09T23:59',
      ],
      [],
    ],
    ['one later today hides the next one', ['2027-01-08T15:30'], []],
    [
      'past ones stay beside the next one',
      ['2027-01-08T08:00', '2027-01-08T09:40'],
      ['2027-01-10T00:00'],
    ],
    ['two empty days show the next one', [], ['2027-01-10T00:00']],
  ])('appointments: %s', async (_, startTimes, laterStartTimes) => {
    const appointments = buildAppointments([
      ...OTHER_START_TIMES,
      ...startTimes,
    ]);

    expect(await listEvents({ appointments })).toEqual([
      ...startTimes,
      ...laterStartTimes,
    ]);
  });

  test('loads no earlier appointment and only one later one', async () => {
    const { upcomingRecords } = await loadWithRecords({
      appointments: buildAppointments(OTHER_START_TIMES),
    });

    expect(upcomingRecords.appointments).toMatchObject([
      { startsAt: '2027-01-10T00:00' },
    ]);
  });

  test("birthdays today and tomorrow precede that day's appointments", async () => {
    const people = Object.entries({
      Ann: '01-10',
      Bob: '01-09',
      Cy: '01-08',
      Di: '01-07',
      Ed: null,
    }).map(([name, birthday]) => buildPerson({ name, birthday }));
    const appointments = buildAppointments(['2027-01-08T15:30']);

    expect(await listEvents({ people, appointments })).toEqual([
      '2027-01-08 Cy',
      '2027-01-08T15:30',
      '2027-01-09 Bob',
    ]);
  });

  test.each([
    ['02-29', '2027-02-27', ['2027-02-28 Rosa']],
    ['02-29', '2027-03-01', []],
    ['02-29', '2028-02-28', ['2028-02-29 Rosa']],
    ['02-28', '2027-02-28', ['2027-02-28 Rosa']],
    ['01-01', '2027-12-31', ['2028-01-01 Rosa']],
  ])(
    'the birthday %s is listed on %s as %j',
    async (birthday, currentDate, expected) => {
      const people = [buildPerson({ name: 'Rosa', birthday })];

      expect(await listEvents({ people }, `${currentDate}T09:00`)).toEqual(
        expected,
      );
    },
  );
});

describe('the setup steps', () => {
  const listDoneSteps = async (records, lastBackupDate = null) => {
    const { setupCounts } = await loadWithRecords(records);
    return listSetupSteps(setupCounts, lastBackupDate)
      .filter(step => step.isDone)
      .map(step => step.id);
  };

  const buildRecords = (count, buildRecord) =>
    createRange(count).map(() => buildRecord());

  test.each([
    ['emergencyContacts', 1, buildEmergencyContact],
    ['emergencyContacts', 2, buildEmergencyContact],
    ['emergencyCards', 1, buildEmergencyCard],
    ['people', 3, buildPerson],
    ['objectPlaces', 3, buildObjectPlace],
  ])('%s is done with %i records', async (table, count, buildRecord) => {
    expect(
      await listDoneSteps({ [table]: buildRecords(count, buildRecord) }),
    ).toEqual([table]);
  });

  test('a birth date alone completes the card', async () => {
    const card = buildEmergencyCard({ name: '', birthDate: '1946-03-02' });

    expect(await listDoneSteps({ emergencyCards: [card] })).toEqual([
      'emergencyCards',
    ]);
  });

  test('a saved backup is a step', async () => {
    expect(await listDoneSteps({}, '2027-01-01')).toEqual(['backups']);
  });

  test('two people, two objects and a blank card complete nothing', async () => {
    const records = {
      people: buildRecords(2, buildPerson),
      objectPlaces: buildRecords(2, buildObjectPlace),
      emergencyCards: [buildEmergencyCard({ name: '' })],
    };

    expect(await listDoneSteps(records)).toEqual([]);
  });
});

test('reads as many bytes after 900 days of use as after 200', async () => {
  const measureResults = async dayCount => {
    const dates = createRange(dayCount).map(age => getRelativeDate(-age));
    const { runQuery } = await createTestStore({
      records: {
        gameResults: dates.map(playedDate => buildGameResult({ playedDate })),
        appointments: buildAppointments(dates.map(date => `${date}T10:00`)),
      },
    });
    return runQuery(async transaction => {
      const execute = jest.fn(transaction.execute);
      await loadToday({ execute }, { currentDate: dates[0] });
      const results = await Promise.all(
        execute.mock.results.map(({ value }) => value),
      );
      return results.map(rows => JSON.stringify(rows).length);
    });
  };

  expect(await measureResults(900)).toEqual(await measureResults(200));
});
