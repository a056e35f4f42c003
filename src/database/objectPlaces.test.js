import { buildObjectPlace } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { listUnsavedItems } from './objectPlaces';

test('leaves out the suggested items that are already saved', async () => {
  const objectPlaces = ['House KEYS', 'cane', 'Glasses case', 'Coinpurse'].map(
    item => buildObjectPlace({ item }),
  );
  const { runQuery } = await createTestStore({ records: { objectPlaces } });

  const items = await runQuery(listUnsavedItems, {
    items: ['Glasses', 'Keys', 'Cane', 'Purse'],
  });

  expect(items).toEqual(['Glasses', 'Purse']);
});
