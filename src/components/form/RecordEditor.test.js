import { screen } from '@testing-library/react-native';
import { buildNote, buildObjectPlace } from '../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  openTool,
  pressAndroidBack,
  pressButton,
} from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const SAVE_ERROR = "Couldn't save that. Please try again.";

const editTitle = async title => {
  const context = await renderApp({
    records: { notes: [buildNote(), buildNote({ title: 'Television' })] },
    device: { isScreenReaderEnabled: true },
  });
  await openTool('Notes');
  await pressButton(/^Trash day/);
  enterText('Title', title);
  const readTitles = async () =>
    (await context.readTables()).notes.map(note => note.title);
  return { ...context, readTitles };
};

describe('saving', () => {
  test('marks and announces one row, until the list is left', async () => {
    const { device } = await editTitle('Recycling day');

    await pressButton('Save');
    expect(screen.getAllByText('Saved')).toHaveLength(1);
    expect(device.announcements).toEqual(['Saved']);

    await openTool('Notes');
    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });

  test('refuses text over the limit without cutting it', async () => {
    const { device } = await editTitle('a'.repeat(83));
    const message = 'This is too long. Please shorten it by 3 letters.';

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(device.announcements).toEqual([message]);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(83));
  });

  test('shows the first "Reading glasses" before it adds a second', async () => {
    const { readTables } = await renderApp({
      records: { objectPlaces: [buildObjectPlace()] },
    });
    await openTool('Objects');
    await pressButton('Add');
    enterText('Item', 'reading glasses');
    enterText('Usual location', 'Purse');

    await pressButton('Save');
    expect(screen.getByText('Bedside table')).toBeOnTheScreen();
    expect((await readTables()).objectPlaces).toHaveLength(1);

    await pressButton('Save anyway');
    expect((await readTables()).objectPlaces).toHaveLength(2);
  });
});

describe('a failed save', () => {
  const failSave = async () => {
    const context = await editTitle('Recycling day');
    context.device.failingCalls = ['database.write'];
    await pressButton('Save');
    context.device.failingCalls = [];
    return context;
  };

  test('keeps the form for a retry', async () => {
    const { readTitles } = await failSave();

    await pressButton('Save');

    expect(await readTitles()).toEqual(['Recycling day', 'Television']);
  });

  test('shows a message until its screen is left', async () => {
    await failSave();

    await advanceTime(60_000);
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();

    await pressButton('Back');
    await pressButton('Leave');
    expect(screen.queryByText(SAVE_ERROR)).not.toBeOnTheScreen();
  });
});

describe('leaving', () => {
  const isSwipeEnabled = () =>
    screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled;

  test("with Android's back asks before it discards changes", async () => {
    await editTitle('Recycling day');

    await pressAndroidBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Recycling day');
  });

  test('by swiping is possible only without changes', async () => {
    await editTitle('Recycling day');
    expect(isSwipeEnabled()).toBe(false);

    enterText('Title', 'Trash day');
    expect(isSwipeEnabled()).toBe(true);
  });
});

describe('when calls take 300 ms', () => {
  const runWithDelay = async (device, runActions) => {
    device.callDelayMs = 300;
    await runActions();
    device.callDelayMs = 0;
    await advanceTime(300);
  };

  test('Save is followed by neither typing nor leaving', async () => {
    const { device, readTitles } = await editTitle('Recycling');

    await runWithDelay(device, async () => {
      await pressButton('Save');
      enterText('Title', 'Recycling day');
      await pressAndroidBack();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Recycling');
      expect(screen.getByRole('button', { name: 'Saving…' })).toBeBusy();
      expect(screen.queryByText('Leave')).not.toBeOnTheScreen();
    });

    expect(await readTitles()).toEqual(['Recycling', 'Television']);
  });

  test('Delete is not followed by Save', async () => {
    const { device, readTitles } = await editTitle('Recycling day');

    await runWithDelay(device, async () => {
      await pressButton('Delete this note');
      await pressButton('Delete');
      await pressButton('Deleting…');
    });

    expect(await readTitles()).toEqual(['Television']);
    expect(device.announcements).toEqual(['Deleted']);
  });

  test.each([
    ['picked', [{ photoUri: expect.stringMatching(/\.jpg$/) }]],
    ['denied', []],
  ])(
    'Save waits for a photo, and saves only with it: %s',
    async (imagePickerStatus, expectedPeople) => {
      const { device, readTables } = await renderApp({
        device: { imagePickerStatus },
      });
      await openTool('People');
      await pressButton('Add');
      enterText('Name', 'Rosa');

      await runWithDelay(device, async () => {
        await pressButton('Choose photo');
        await pressButton('Save');
      });

      expect((await readTables()).people).toMatchObject(expectedPeople);
    },
  );
});
