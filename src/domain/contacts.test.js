import { listContactWarnings } from './contacts';

test.each([
  ['a new impossible number', '303 555 014', null, 1],
  ['a number changed to an impossible one', '303 555 014', '303 555 0143', 1],
  ['an impossible number that is already saved', '303 555 014', '303555014', 0],
  ['a possible number', '303 555 0143', null, 0],
])(
  '%s, %j after %j, has %i warnings',
  (_, phone, storedPhone, expectedCount) => {
    const warnings = listContactWarnings({
      record: { phone },
      storedRecord: storedPhone && { phone: storedPhone },
      regionCode: 'US',
    });

    expect(warnings).toHaveLength(expectedCount);
  },
);
