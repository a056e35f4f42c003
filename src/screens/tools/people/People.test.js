import { fireEvent, screen } from '@testing-library/react-native';
import { buildPerson } from '../../../../dev/scenarios/records';
import { listControlNames, pressButton } from '../../../../test/actions';
import { renderRoute } from '../../../../test/renderScreen';
import { ROUTES } from '../../../constants/routes';

const HIDDEN = { includeHiddenElements: true };
const SCENARIO = {
  records: {
    people: [
      buildPerson({ name: 'Rosa Diaz', photoUri: 'rosa.jpg' }),
      buildPerson({ name: 'Anna Lee' }),
    ],
  },
  photos: { 'rosa.jpg': 'AAAA' },
};

const openPeople = device =>
  renderRoute(ROUTES.PEOPLE, { ...SCENARIO, device });

test('shows no empty state while the list loads', async () => {
  await openPeople({ pendingCalls: ['database.read'] });

  expect(screen.queryByText(/^No people yet/)).not.toBeOnTheScreen();
});

test('lists the people by name on "Try again" after a failed read', async () => {
  const { device } = await openPeople({ failingCalls: ['database.read'] });
  device.failingCalls = [];

  await pressButton('Try again');

  expect(listControlNames('button', /Rosa|Anna/)).toEqual([
    'Anna Lee',
    'Rosa Diaz',
  ]);
});

test('loads a photo after the documents directory moves', async () => {
  await openPeople({
    documentsDirectory: '/moved',
    files: new Map([['/moved/photos/rosa.jpg', Buffer.from('AAAA', 'base64')]]),
  });

  expect(screen.getByLabelText('Photo of Rosa Diaz', HIDDEN)).toHaveProp(
    'source',
    { uri: 'data:image/jpeg;base64,AAAA' },
  );
});

test('shows initials in place of a photo that does not load', async () => {
  await openPeople();

  fireEvent(screen.getByLabelText('Photo of Rosa Diaz', HIDDEN), 'error');

  expect(screen.getByText('RD', HIDDEN)).toBeOnTheScreen();
});

test('puts the people with a photo first in the album', async () => {
  await openPeople();

  await pressButton('Photo album');

  expect(listControlNames('button', /Rosa|Anna/)).toEqual([
    'Rosa Diaz',
    'Anna Lee',
  ]);
});
