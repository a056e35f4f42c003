import { buildEmergencyCard } from '../../dev/scenarios/records';
import { createCardContent } from './emergencyCard';
import { createEmergencyCardHtml } from './pdf/emergencyCardHtml';

const CURRENT_DATE = '2027-01-08';

const createContent = fields =>
  createCardContent({
    card: buildEmergencyCard(fields),
    medications: [],
    contacts: [],
    currentDate: CURRENT_DATE,
  });

test('identifies its owner by name, birth date and age', () => {
  expect(
    createContent({ name: 'Helen Diaz', birthDate: '1944-05-02' }),
  ).toMatchObject({
    name: 'Helen Diaz',
    birthText: 'Born May 2, 1944 (age\u00A082)',
  });
});

test('prints no line for a birth date that is not entered', () => {
  const content = createContent({ birthDate: null });

  expect(createEmergencyCardHtml(content, CURRENT_DATE)).not.toMatch(
    /Born|null/,
  );
});
