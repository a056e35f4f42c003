import { listControlNames, openTab, pressControl } from '../actions';
import { renderApp } from '../renderApp';

describe('Simplified layout', () => {
  test('only Today, Games and Safety appear', async () => {
    await renderApp();
    await openTab('Settings');

    await pressControl('switch', /^Simplified layout/);

    expect(listControlNames('tab')).toEqual(['Today', 'Games', 'Safety']);
  });
});
