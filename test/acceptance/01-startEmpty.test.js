import { screen } from '@testing-library/react-native';
import { openTool, pressButton } from '../actions';
import { renderApp } from '../renderApp';

describe('Start empty', () => {
  beforeEach(async () => {
    await renderApp({
      device: { databaseBytes: undefined, settingsText: undefined },
    });
    await pressButton('Start');
  });

  test('Today has no streak, no routine and five suggestions', () => {
    expect(screen.getByText('0 days in a row')).toBeOnTheScreen();
    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    expect(screen.getAllByRole('button', { name: /^Add [A-Z]/ })).toHaveLength(
      5,
    );
  });

  test.each([
    ['People', /^No people yet/],
    ['Objects', /^No objects yet/],
  ])('%s is empty', async (toolName, emptyMessage) => {
    await openTool(toolName);

    expect(screen.getByText(emptyMessage)).toBeOnTheScreen();
  });
});
