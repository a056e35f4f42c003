import { screen } from '@testing-library/react-native';
import { createSampleScenario } from '../../dev/scenarios/areas';
import {
  advanceTime,
  enterText,
  openTab,
  openTool,
  pressButton,
  pressControl,
} from '../actions';
import { playGame } from '../players';
import { renderApp } from '../renderApp';
import { confirmReplacement } from '../restoreActions';
import { shortenGames } from '../shortenGames';

const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/**
 * Makes each network API throw, and returns a list that collects the name of
 * each one that is called. The list also exposes a call whose error is caught.
 */
const blockNetwork = () => {
  const callNames = [];
  for (const apiName of NETWORK_API_NAMES) {
    global[apiName] = jest.fn(() => {
      callNames.push(apiName);
      throw new Error(`Unexpected network call through ${apiName}`);
    });
  }
  return callNames;
};

const expectButton = name =>
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();

/** Each flow uses a feature and asserts its result. */
const FLOWS = {
  'Today starts a session': async () => {
    await pressButton('Start daily session');
    await pressButton('Start');
    expectButton('Pause');
  },

  'Today ticks a routine item': async () => {
    const name = /^Drink some water/;
    await pressControl('checkbox', name);
    expect(screen.getByRole('checkbox', { name })).toBeChecked();
  },

  'Games plays a game': async () => {
    await playGame('Word Recall');
    expectButton('Word Recall, Played today');
  },

  'Memory Tools saves a person with a photo': async () => {
    await openTool('People');
    await pressButton('Add');
    enterText('Name', 'Ada');
    await pressButton('Choose photo');
    await pressButton('Save');
    await pressButton('Ada');
    expectButton('Change photo');
  },

  'Memory Tools finds a record': async () => {
    await openTab('Memory Tools');
    enterText('Find anything you saved', 'glas');
    await advanceTime(0);
    expectButton('Reading glasses, Bedside table');
  },

  'Progress charts a domain': async () => {
    await openTab('Progress');
    await pressButton(/^Attention,/);
    expect(screen.getByRole('img', { name: /^Chart/ })).toBeOnTheScreen();
  },

  'Progress exports the summary': async device => {
    await openTab('Progress');
    await pressButton('Export summary');
    expect(device.sharedFiles).toHaveLength(1);
  },

  'Settings schedules the reminder': async device => {
    await openTab('Settings');
    await pressControl('switch', 'Daily reminder');
    expect(device.reminder).not.toBeNull();
  },

  'Settings restores its own backup': async device => {
    await openTab('Settings');
    await pressButton(/^Save a backup/);
    await pressButton('Choose where to save');
    await pressButton('Done');
    device.pickedDocument = device.savedDocuments[0].bytes;
    await pressButton(/^Restore a backup/);
    await pressButton('Choose a file');
    await confirmReplacement();
    expect(screen.getByText('Your backup is restored.')).toBeOnTheScreen();
  },

  'Safety calls a contact': async device => {
    await openTab('Settings');
    await pressControl('switch', /^Simplified layout/);
    await openTab('Safety');
    await pressButton('Call Rosa Diaz');
    expect(device.dialedUrls).toEqual(['tel:2025550143']);
  },
};

describe('No network', () => {
  shortenGames(['wordRecall']);

  test.each(Object.entries(FLOWS))('%s', async (_, runFlow) => {
    const networkCallNames = blockNetwork();
    const { device } = await renderApp(createSampleScenario());

    await runFlow(device);

    expect(networkCallNames).toEqual([]);
  });
});
