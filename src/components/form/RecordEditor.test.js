import { screen } from '@testing-library/react-native';
import { buildNote, buildObjectPlace } from '../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  pressAndroidBack,
  pressButton,
} from '../../../test/actions';
import { renderRoute } from '../../../test/renderScreen';
import { ROUTES } from '../../constants/routes';

const SAVE_ERROR = "Couldn't save that. Please try again.";
const NOTE = buildNote();

const editTitle = async title => {
  const context = await renderRoute(ROUTES.NOTE_EDITOR, {
    params: { id: NOTE.id },
    records: { notes: [NOTE, buildNote({ title: 'Television' })] },
    device: { isScreenReaderEnabled: true },
  });
  enterText('Title', title);
  const readTitles = async () =>
    (await context.readTables()).notes.map(note => note.title);
  return { ...context, readTitles };
};

describe('saving', () => {
  test('marks and announces one row, until the list is left', async () => {
    const { device } = await renderRoute(ROUTES.NOTES, {
      records: { notes: [NOTE] },
      device: { isScreenReaderEnabled: true },
    });
    await pressButton('Add');
    enterText('Title', 'Recycling day');

    await pressButton('Save');
    expect(screen.getAllByText('Saved')).toHaveLength(1);
    expect(device.announcements).toEqual(['Saved']);

    await pressButton('Add');
    await pressButton('Back');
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
    const { readTables } = await renderRoute(ROUTES.OBJECT_EDITOR, {
      records: { objectPlaces: [buildObjectPlace()] },
    });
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
});
