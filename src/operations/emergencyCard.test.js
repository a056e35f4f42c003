import { buildEmergencyCard } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { saveEmergencyCard, shareEmergencyCard } from './emergencyCard';

test('saving without an id updates the saved card', async () => {
  const card = buildEmergencyCard({ allergies: 'Latex' });
  const { readTables, store } = await createTestStore({
    records: { emergencyCards: [card] },
  });

  await store.dispatch(saveEmergencyCard({ allergies: 'Penicillin' }));

  expect((await readTables()).emergencyCards).toMatchObject([
    { id: card.id, allergies: 'Penicillin' },
  ]);
});

test("dates the PDF and its name with the phone's date", async () => {
  jest.setSystemTime(new Date('2027-01-08T23:30:00-05:00'));
  const { device, store } = await createTestStore();

  await store.dispatch(shareEmergencyCard());

  expect(device.sharedFiles).toMatchObject([
    {
      fileName: 'Emergency card 2027-01-08.pdf',
      text: expect.stringContaining('on January 8, 2027'),
    },
  ]);
});
