import { readFileSync } from 'node:fs';
import { LOGO_MARKUP } from './logoMarkup';

const removeLineBreaks = text => text.replace(/[\r\n]/g, '');

test('matches the logo file', () => {
  const path = require.resolve('../../../assets/images/logo.svg');

  expect(removeLineBreaks(LOGO_MARKUP)).toBe(
    removeLineBreaks(readFileSync(path, 'utf8')),
  );
});
