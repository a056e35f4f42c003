import { screen } from '@testing-library/react-native';
import { createSampleScenario } from '../../../dev/scenarios/areas';
import { buildNote } from '../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  openTool,
  pressAndroidBack,
  pressButton,
} from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const openNote = async () => {
  const context = await renderApp({
    records: { notes: [buildNote()] },
    device: { isScreenReaderEnabled: true },
  });
  await openTool('Notes');
  await pressButton('Trash day');
  return context;
};

test('saves trimmed text', async () => {
  const { readTables } = await openNote();

  enterText('Title', '  Recycling day ');
  await pressButton('Save');

  expect((await readTables()).notes).toMatchObject([
    { title: 'Recycling day' },
  ]);
});

test('stores text that looks like SQL as text', async () => {
  const { readTables } = await openNote();
  const body = '\'); DROP TABLE notes; -- "?1"';

  enterText('Note', body);
  await pressButton('Save');

  expect((await readTables()).notes).toMatchObject([{ body }]);
});

test.each(['   ', '\u202D\u202C'])(
  'treats the required text %j as missing',
  async title => {
    await openNote();

    enterText('Title', title);
    await pressButton('Save');

    expect(screen.getByText('Please enter a title.')).toBeOnTheScreen();
  },
);

test('announces a missing required field', async () => {
  const { device } = await openNote();

  enterText('Title', '   ');
  await pressButton('Save');

  expect(device.announcements).toEqual(['Please enter a title.']);
});

test('refuses text over the limit without cutting it', async () => {
  await openNote();

  enterText('Title', 'a'.repeat(83));
  await pressButton('Save');

  expect(
    screen.getByText('This is too long. Please shorten it by 3 letters.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(83));
});

describe('a failed save', () => {
  beforeEach(async () => {
    const { device } = await openNote();
    device.failingCalls = ['database.write'];
    enterText('Title', 'Recycling day');
    await pressButton('Save');
    device.failingCalls = [];
  });

  test('keeps the text and a lasting message', async () => {
    await advanceTime(60_000);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Recycling day');
    expect(
      screen.getByText("Couldn't save that. Please try again."),
    ).toBeOnTheScreen();
  });

  test('succeeds on a retry, which hides the message', async () => {
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Recycling day' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Couldn't save/)).not.toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test.each([
    ['"Back"', () => pressButton('Back')],
    ["Android's back", pressAndroidBack],
  ])('with %s asks before it discards changes', async (_, goBack) => {
    await openNote();
    enterText('Note', 'Tuesday');

    await goBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tuesday');
  });

  test('discards changes after "Leave"', async () => {
    await openNote();
    enterText('Title', 'Recycling day');

    await pressButton('Back');
    await pressButton('Leave');

    expect(screen.getByRole('button', { name: 'Trash day' })).toBeOnTheScreen();
  });

  test('does not ask after a change was undone', async () => {
    await openNote();
    enterText('Note', 'Tuesday');
    enterText('Note', '');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Notes' })).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  const deleteRecord = async (toolName, name) => {
    await openTool(toolName);
    await pressButton(name);
    await pressButton(/^Delete this/);
    await pressButton('Delete');
  };

  test("moves the screen reader's focus to the question", async () => {
    const { device } = await openNote();

    await pressButton('Delete this note');
    await advanceTime(1000);

    expect(device.focusedElement.props.children).toMatch(/^Delete Trash day\?/);
  });

  test('keeps the record after "Keep"', async () => {
    const { readTables } = await openNote();

    await pressButton('Delete this note');
    await pressButton('Keep');

    expect((await readTables()).notes).toHaveLength(1);
  });

  test.each([
    ['People', /^Anna Lee/],
    ['Objects', /^Checkbook/],
    ['Health', /^Metformin/],
    ['Health', /^Eye check/],
    ['Notes', /^Television/],
    ['Safety', /^Edit Sam/],
  ])('removes a record of %s matching %s', async (toolName, name) => {
    await renderApp(createSampleScenario());

    await deleteRecord(toolName, name);

    expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen();
  });

  test.each([
    ['People', /^Anna Lee/],
    ['Objects', /^Checkbook/],
  ])('from %s keeps past results', async (toolName, name) => {
    const scenario = createSampleScenario();
    const { readTables } = await renderApp(scenario);

    await deleteRecord(toolName, name);

    expect((await readTables()).gameResults).toEqual(
      scenario.records.gameResults,
    );
  });
});
