import { PICTURE_CATEGORIES, PICTURES_BY_NAME } from '.';

const NAME_LISTS = Object.values(PICTURE_CATEGORIES).map(Object.keys);

test('has at least 16 categories and 160 pictures', () => {
  expect(NAME_LISTS.length).toBeGreaterThanOrEqual(16);
  expect(NAME_LISTS.flat().length).toBeGreaterThanOrEqual(160);
});

test('each category can fill a deal of eight pairs', () => {
  expect(NAME_LISTS.filter(names => names.length < 8)).toEqual([]);
});

test('no name and no picture is used twice', () => {
  expect(new Set(Object.values(PICTURES_BY_NAME)).size).toBe(
    NAME_LISTS.flat().length,
  );
});
