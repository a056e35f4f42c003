import fc from 'fast-check';
import { buildEmergencyCard } from '../../../dev/scenarios/records';
import { createEmergencyCardExcerpt, createExcerpt } from './excerpts';
import { parseQuery } from './parseQuery';

const PADDING = 'Water the ferns on the porch. '.repeat(10);

const parseTerms = query => parseQuery(query, () => []).terms;

test('shows a short text whole', () => {
  const notes = 'Mondays only. Take methotrexate with food.';

  expect(createExcerpt(notes, parseTerms('methotrexate'))).toBe(notes);
});

test.each([
  ['start', `Aspirin. ${PADDING}`, /^Aspirin\. [^…]+ …$/],
  ['middle', `${PADDING}Aspirin. ${PADDING}`, /^… .+Aspirin.+ …$/],
  ['end', `${PADDING}Aspirin.`, /^… [^…]+Aspirin\.$/],
])('marks the cuts around a match at the %s', (_, text, expectedPattern) => {
  expect(createExcerpt(text, parseTerms('aspirin'))).toMatch(expectedPattern);
});

test('shows the start of a long text without a match', () => {
  expect(createExcerpt(PADDING, parseTerms('aspirin'))).toMatch(/^Water.+ …$/);
});

test('finds a match in text without spaces', () => {
  const text = `${'水'.repeat(300)}钥匙${'水'.repeat(300)}`;

  expect(createExcerpt(text, parseTerms('钥匙'))).toMatch(/^… 水+钥匙水+ …$/);
});

test('keeps the words around a match at any offset', () => {
  const sentence =
    'Mondays only, and never during a thunderstorm. Reset the Wi Fi box after lunch.';

  fc.assert(
    fc.property(fc.nat(200), fc.nat(200), (leadingCount, trailingCount) => {
      const text = `${'ab '.repeat(leadingCount)}${sentence}${' ab'.repeat(trailingCount)} End`;

      const excerpt = createExcerpt(text, parseTerms('wifi'));

      expect(excerpt).toContain(sentence);
      expect(excerpt.endsWith('…')).toBe(!excerpt.includes('End'));
      expect(excerpt.length).toBeLessThan(200);
    }),
  );
});

test.each([
  ['allergies', 'Allergies: Not entered'],
  ['address', 'Home address: 12 Maple Lane'],
  ['how old am I', 'Born: May 2, 1944 (age\u00A082)'],
  ['emergency', 'Allergies: Not entered'],
])('answers %j from the emergency card with %j', (query, expectedExcerpt) => {
  const card = buildEmergencyCard({
    address: '12 Maple Lane',
    birthDate: '1944-05-02',
  });

  expect(
    createEmergencyCardExcerpt(card, parseTerms(query), '2027-01-08'),
  ).toBe(expectedExcerpt);
});
