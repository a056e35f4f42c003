import { buildEmergencyContact } from '../records';
import { createText } from './generators';

export const buildSample = () => ({
  emergencyContacts: [
    buildEmergencyContact({ relationship: 'Daughter' }),
    buildEmergencyContact({
      name: 'Sam Okafor',
      relationship: 'Neighbor',
      phone: '202 555 0178',
    }),
  ],
});

export const buildLongest = () => ({
  emergencyContacts: [
    buildEmergencyContact({
      name: createText(60),
      relationship: createText(40),
      phone: '+880 123 456 789 012',
    }),
  ],
});

export const buildLarge = buildSample;
