import { screen } from '@testing-library/react-native';
import { enterText, openTool, pressButton } from '../actions';
import { renderApp } from '../renderApp';

describe('Add and delete a person', () => {
  beforeEach(async () => {
    await renderApp();
    await openTool('People');
    await pressButton('Add');
    enterText('Name', 'Rosa');
    enterText('Relationship', 'daughter');
    await pressButton('Save');
  });

  test('Rosa appears in the list', () => {
    expect(
      screen.getByRole('button', { name: 'Rosa, daughter' }),
    ).toBeOnTheScreen();
  });

  test('a confirmed deletion shows the empty state again', async () => {
    await pressButton('Rosa, daughter');
    await pressButton('Delete this person');
    expect(
      screen.getByText("Delete Rosa? This can't be undone."),
    ).toBeOnTheScreen();

    await pressButton('Delete');

    expect(screen.queryByText('Rosa')).not.toBeOnTheScreen();
    expect(
      screen.getByText("No people yet. Add someone you'd like to remember."),
    ).toBeOnTheScreen();
  });
});
