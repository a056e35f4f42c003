import { isScheduledOn } from '../../../src/domain/schedule';
import {
  getLocalDate,
  getTimestamp,
  MS_PER_MINUTE,
} from '../../../src/utils/dates';
import {
  buildDoseTick,
  buildMedication,
  convertToTimestamp,
  getRelativeDate,
} from '../records';
import { createText, listPastDates } from './generators';

const LARGE_NAMES = [
  'Baclofen',
  'Buspirone',
  'Calcium',
  'Captopril',
  'Diltiazem',
  'Gabapentin',
  'Hydralazine',
  'Levodopa',
  'Metformin',
  'Midodrine',
  'Ropinirole',
  'Sucralfate',
];

/** Returns a tick for each dose on `dates`, made 5 to 20 minutes after its time. */
const buildTicks = (medication, dates) => {
  // `buildDoseTick` for each of ten years' doses would delay the preview.
  const firstTick = buildDoseTick(medication);
  return dates
    .filter(date => isScheduledOn(medication, date))
    .flatMap((date, dateIndex) =>
      medication.times.map((doseTime, timeIndex) => {
        const delayMin = 5 + ((dateIndex * 7 + timeIndex * 3) % 16);
        const instant = new Date(
          Date.parse(`${date}T${doseTime}`) + delayMin * MS_PER_MINUTE,
        );
        return {
          ...firstTick,
          id: `${firstTick.id}-${dateIndex}-${timeIndex}`,
          date,
          doseTime,
          tickedAt: instant.toISOString(),
          utcOffsetMin: 0 - instant.getTimezoneOffset(),
        };
      }),
    );
};

const buildAsNeededTick = (medication, dayOffset, time) => {
  const date = getRelativeDate(dayOffset);
  return buildDoseTick(medication, {
    date,
    tickedAt: convertToTimestamp(date, time),
  });
};

const excludeFutureTicks = ticks => {
  const timestamp = getTimestamp();
  return ticks.filter(tick => tick.tickedAt <= timestamp);
};

export const buildSample = () => {
  const lisinopril = buildMedication({
    name: 'Lisinopril',
    dose: '10 mg',
    times: ['09:00'],
  });
  const acetaminophen = buildMedication({
    name: 'Acetaminophen',
    frequency: 'asNeeded',
    times: [],
  });
  const medications = [
    lisinopril,
    acetaminophen,
    buildMedication({ times: ['09:00', '18:00'], notes: 'Take with food.' }),
    buildMedication({
      name: 'Simvastatin',
      dose: '20 mg',
      times: ['22:00'],
      photoUri: 'pill.jpg',
    }),
    buildMedication({
      name: 'Alendronate',
      dose: '70 mg',
      frequency: 'weekly',
      weekdays: [0],
      times: ['07:00'],
    }),
    buildMedication({
      name: 'Azithromycin',
      dose: '250 mg',
      times: ['18:00'],
      startDate: getRelativeDate(-2),
      endDate: getRelativeDate(2),
    }),
    buildMedication({
      name: 'Prednisone',
      dose: '20 mg',
      times: ['09:00'],
      startDate: getRelativeDate(-24),
      endDate: getRelativeDate(-20),
    }),
  ];
  const untickedDate = getRelativeDate(-3);
  const doseTicks = [
    ...medications
      .flatMap(medication => buildTicks(medication, listPastDates(30)))
      .filter(tick => !(tick.date === untickedDate && tick.doseTime > '12:00')),
    ...buildTicks(lisinopril, [getLocalDate()]),
    buildAsNeededTick(acetaminophen, -9, '20:30'),
    buildAsNeededTick(acetaminophen, -1, '13:10'),
  ];
  return { medications, doseTicks: excludeFutureTicks(doseTicks) };
};

export const buildLongest = () => {
  const texts = {
    name: createText(60),
    dose: createText(40),
    notes: createText(5000),
  };
  const scheduled = buildMedication({
    ...texts,
    times: ['06:00', '10:00', '12:30', '22:45'],
  });
  return {
    medications: [
      scheduled,
      buildMedication({ ...texts, frequency: 'asNeeded', times: [] }),
      buildMedication({ ...texts, frequency: null }),
    ],
    doseTicks: excludeFutureTicks([
      // One tick is from another time zone, and one is for a removed time.
      buildDoseTick(scheduled, { utcOffsetMin: -480 }),
      buildDoseTick(scheduled, {
        date: getRelativeDate(-1),
        doseTime: '21:00',
      }),
    ]),
  };
};

export const buildHeavyUse = dayCount => {
  const dates = listPastDates(dayCount);
  const medications = LARGE_NAMES.map(name =>
    buildMedication({
      name,
      dose: '1 tablet',
      times: ['09:00', '13:00', '18:00'],
    }),
  );
  return {
    medications,
    doseTicks: medications.flatMap(medication => buildTicks(medication, dates)),
  };
};
