import { screen } from '@testing-library/react-native';
import { buildPerson } from '../../dev/scenarios/records';
import { enterText, openTab, pressButton } from '../actions';
import { renderApp } from '../renderApp';

const LOCKED_CARD_NAME = 'Faces & Names, Add 3 people to unlock';

describe('Locked game', () => {
  beforeEach(async () => {
    await renderApp({
      records: {
        people: [buildPerson({ name: 'Rosa' }), buildPerson({ name: 'Sam' })],
      },
    });
    await openTab('Games');
  });

  test('Faces & Names is locked with two people', () => {
    expect(
      screen.getByRole('button', { name: LOCKED_CARD_NAME }),
    ).toBeOnTheScreen();
  });

  test('it opens after a third person is added', async () => {
    await pressButton(LOCKED_CARD_NAME);
    await pressButton('Add');
    enterText('Name', 'Tom');
    await pressButton('Save');
    await pressButton('Back');

    await pressButton('Faces & Names, Not played yet');
    await pressButton('Start');

    expect(screen.getByText(/^This is (Rosa|Sam|Tom)/)).toBeOnTheScreen();
  });
});
