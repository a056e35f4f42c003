import { createSearchText } from './searchText';

test.each(['.5 mg', '(.5 mg)'])('reads "%s" as 0.5 mg, not as 5 mg', text => {
  expect(createSearchText(text)).toBe(createSearchText('0.5 mg'));
});

test.each(['No.5', 'No...5'])('reads no decimal in "%s"', text => {
  expect(createSearchText(text)).toBe(' no 5 ');
});
