import { buildGameResult } from '../../dev/scenarios/records';
import { openTab, pressButton } from '../actions';
import { renderApp } from '../renderApp';

const extractText = html => html.replace(/(<[^>]*>|\s)+/g, ' ').trim();

const extractDomainRows = html =>
  html.match(/<div class="domain">.*?<\/div>/gs).map(extractText);

describe('Export', () => {
  test('shares a PDF that lists six domains and marks the unplayed ones', async () => {
    const gameResults = [
      buildGameResult({ gameId: 'memoryMatch', accuracy: 1 }),
      buildGameResult({ gameId: 'wordRecall', accuracy: 0.6 }),
      buildGameResult({ gameId: 'numberSequence', accuracy: 0.5 }),
      buildGameResult({ gameId: 'colorSequence', accuracy: 0.9 }),
      buildGameResult({ gameId: 'categorySort', accuracy: 0.75 }),
    ];
    const { device } = await renderApp({ records: { gameResults } });
    await openTab('Progress');

    await pressButton('Export summary');

    expect(device.sharedFiles).toHaveLength(1);
    const [{ fileName, text }] = device.sharedFiles;
    expect(fileName).toMatch(/\.pdf$/);
    expect(extractDomainRows(text)).toEqual([
      'Memory 80',
      'Attention 70',
      'Patterns 90',
      'Spatial reasoning Not played yet',
      'Association Not played yet',
      'Executive function 75',
    ]);
  });
});
