import fc from 'fast-check';
import { isDoseEarly, listDailyDoses, reassignDoseTicks } from './doses';

const listTickedTimesAfterEdit = (tickedTimes, previousTimes, times) => {
  const ticks = tickedTimes.map(doseTime => ({
    medicationId: 'a',
    doseTime,
    tickedAt: '2027-01-08T13:05:00.000Z',
  }));
  const doses = listDailyDoses(
    [{ id: 'a', times, showOnToday: true }],
    reassignDoseTicks(ticks, previousTimes, times),
  );
  return doses.filter(dose => dose.tickedAt).map(dose => dose.doseTime);
};

test.each([
  ['both times move', ['09:00', '19:00'], '09:00'],
  ['an earlier time is added', ['06:00', '08:00', '18:00'], '08:00'],
  ['it moves and a time is added', ['05:00', '08:30', '18:00'], '08:30'],
  ['it is removed', ['18:00'], '08:00'],
  ['it is removed and the evening dose moves', ['19:00'], '08:00'],
])('the taken 08:00 dose stays taken when %s', (_, nextTimes, expectedTime) => {
  expect(
    listTickedTimesAfterEdit(['08:00'], ['08:00', '18:00'], nextTimes),
  ).toEqual([expectedTime]);
});

test('a tick moves to a time that is added in a later edit', () => {
  expect(
    listTickedTimesAfterEdit(['08:00'], ['18:00'], ['09:00', '18:00']),
  ).toEqual(['09:00']);
});

test('no edit changes the number of taken doses', () => {
  const times = fc.subarray([
    '06:00',
    '08:00',
    '09:00',
    '12:00',
    '18:00',
    '22:00',
  ]);

  fc.assert(
    fc.property(
      times,
      times,
      times,
      (tickedTimes, previousTimes, nextTimes) => {
        expect(
          listTickedTimesAfterEdit(tickedTimes, previousTimes, nextTimes),
        ).toHaveLength(tickedTimes.length);
      },
    ),
  );
});

test.each([
  ['13:59', true],
  ['14:00', false],
  ['23:00', false],
])('at %s, isDoseEarly for 18:00 is %s', (currentTime, expected) => {
  expect(isDoseEarly('18:00', currentTime)).toBe(expected);
});
