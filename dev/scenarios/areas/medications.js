import { buildDoseTick, buildMedication } from '../records';
import { createText } from './generators';

export const buildSample = () => {
  const medications = [
    buildMedication({ times: ['08:00', '18:00'], notes: 'Take with food.' }),
    buildMedication({
      name: 'Alendronate',
      dose: '70 mg',
      frequency: 'weekly',
      weekdays: [0],
      times: ['07:00'],
    }),
  ];
  return { medications, doseTicks: [buildDoseTick(medications[0])] };
};

export const buildLongest = () => ({
  medications: [
    buildMedication({
      name: createText(60),
      dose: createText(40),
      times: ['06:00', '10:00', '12:30', '22:45'],
      notes: createText(5000),
    }),
  ],
});

export const buildLarge = buildSample;
