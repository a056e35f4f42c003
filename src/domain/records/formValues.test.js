import { hasChangedValues, parseFormValues } from './formValues';
import { notes } from './notes';

const parseNote = values =>
  parseFormValues(notes.fields, { title: 'Trash day', body: '', ...values });

test('trims text', () => {
  expect(parseNote({ title: '  Recycling day ' }).record).toEqual({
    title: 'Recycling day',
    body: '',
  });
});

test.each(['   ', '\u202D\u202C'])(
  'treats the required text %j as missing',
  title => {
    expect(parseNote({ title }).errors).toEqual({
      title: 'Please enter a title.',
    });
  },
);

test.each([
  [80, {}],
  [81, { title: 'This is too long. Please shorten it by 1 letter.' }],
])('checks a title of %i letters against the limit', (length, errors) => {
  expect(parseNote({ title: 'a'.repeat(length) }).errors).toEqual(errors);
});

test.each([
  ['the same times in a new list', { times: ['08:00', '18:00'] }, false],
  ['another time', { times: ['08:00', '19:00'] }, true],
  ['an added value', { repeat: 'weekly' }, true],
])('compares a form with %s', (_, changes, expected) => {
  const values = { name: 'Warfarin', times: ['08:00', '18:00'] };

  expect(hasChangedValues(values, { ...values, ...changes })).toBe(expected);
});
