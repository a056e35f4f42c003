import { fireEvent, screen } from '@testing-library/react-native';
import { buildPerson } from '../../../../dev/scenarios/records';
import {
  listControlNames,
  openTool,
  pressButton,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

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

test('shows no empty state while the list loads', async () => {
  const { device } = await renderApp(SCENARIO);
  device.pendingCalls = ['database.read'];

  await openTool('People');

  expect(screen.queryByText(/^No people yet/)).not.toBeOnTheScreen();
});

test('lists the people by name on "Try again" after a failed read', async () => {
  const { device } = await renderApp(SCENARIO);
  device.failingCalls = ['database.read'];
  await openTool('People');
  device.failingCalls = [];

  await pressButton('Try again');

  expect(listControlNames('button', /Rosa|Anna/)).toEqual([
    'Anna Lee',
    'Rosa Diaz',
  ]);
});

test('loads a photo after the documents directory moves', async () => {
  const { device } = await renderApp(SCENARIO);
  device.documentsDirectory = '/moved';
  device.files = new Map([
    ['/moved/photos/rosa.jpg', device.files.get('/documents/photos/rosa.jpg')],
  ]);

  await openTool('People');

  expect(screen.getByLabelText('Photo of Rosa Diaz', HIDDEN)).toHaveProp(
    'source',
    { uri: 'data:image/jpeg;base64,AAAA' },
  );
});

test('shows initials in place of a photo that does not load', async () => {
  await renderApp(SCENARIO);
  await openTool('People');

  fireEvent(screen.getByLabelText('Photo of Rosa Diaz', HIDDEN), 'error');

  expect(screen.getByText('RD', HIDDEN)).toBeOnTheScreen();
});

test('puts the people with a photo first in the album', async () => {
  await renderApp(SCENARIO);
  await openTool('People');

  await pressButton('Photo album');

  expect(listControlNames('button', /Rosa|Anna/)).toEqual([
    'Rosa Diaz',
    'Anna Lee',
  ]);
});
