import { buildEmergencyCard, buildEmergencyContact } from '../records';
import { createText } from './generators';

export const buildSample = () => ({
  emergencyContacts: [
    buildEmergencyContact({ relationship: 'Daughter', photoUri: 'rosa.jpg' }),
    buildEmergencyContact({
      name: 'Sam Okafor',
      relationship: 'Neighbor',
      phone: '202 555 0178',
      photoUri: 'sam.jpg',
    }),
  ],
  emergencyCards: [
    buildEmergencyCard({
      birthDate: '1944-05-02',
      allergies: 'Penicillin',
      conditions: 'Diabetes, atrial fibrillation',
      doctor: 'Dr. Patel, 202 555 0110',
      address: '12 Maple Street, Apartment 3',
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
  emergencyCards: [
    buildEmergencyCard({
      name: createText(60),
      birthDate: '1924-09-28',
      allergies: createText(500, 1),
      conditions: createText(500, 2),
      doctor: createText(200, 3),
      address: createText(200, 4),
    }),
  ],
});

export const buildHeavyUse = buildSample;
