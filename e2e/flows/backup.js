const fixture = require('../../test/fixtures/v1/backup.json');

const BACKUP_TEXT = JSON.stringify(fixture);
const EMPTY_TABLES = Object.fromEntries(
  Object.keys(fixture.records).map(table => [table, []]),
);
const OVERSIZE_BYTE_COUNT = 31_000_000;

const editBackup = changes => JSON.stringify({ ...fixture, ...changes });

const chooseFile = async (app, buttonName, text) => {
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
};

/** The backup gets the device's settings, so restoring it keeps the profile. */
const chooseValidFile = async (app, settingsChanges) => {
  const settingsText = await app.page.evaluate(
    () => window.device.settingsText,
  );
  const settings = { ...JSON.parse(settingsText), ...settingsChanges };
  await chooseFile(app, 'Choose a file', editBackup({ settings }));
};

const enlargeFirstPhoto = app =>
  app.page.evaluate(byteCount => {
    const [path] = window.device.files.keys();
    window.device.files.set(path, new Uint8Array(byteCount));
  }, OVERSIZE_BYTE_COUNT);

/** Builds the file inside the page, which is faster than an upload. */
const setOversizeFile = app =>
  app.page.evaluate(byteCount => {
    window.device.onCall = () => {};
    window.device.pickedDocumentText = ' '.repeat(byteCount);
  }, OVERSIZE_BYTE_COUNT);

const openFromSettings = async (app, rowName) => {
  await app.openTab('Settings');
  await app.pressButton(rowName);
};

module.exports = [
  {
    name: 'backup',
    query: { scenario: 'sample' },
    run: async app => {
      await openFromSettings(app, /^Save a backup/);
      await app.checkState('intro', 'holds your personal details');
      await app.updateDevice({ failingCalls: ['fileSystem.writeFile'] });
      await app.pressButton('Choose where to save');
      await app.checkState('failed', "Couldn't save the backup.");
      await app.updateDevice({ failingCalls: [] });
      await enlargeFirstPhoto(app);
      await app.pressButton('Try again');
      await app.checkState('too large', "Your photos don't fit");
      await app.pressButton('Save without photos');
      await app.checkState('saved', 'Your backup is saved');
      await app.pressButton('Done');
      await app.pressButton('Save a backup, Last made today');
      await app.updateDevice({ pendingCalls: ['fileSystem.listPhotoNames'] });
      await app.pressButton('Choose where to save');
      await app.checkState('busy', 'Preparing your backup.');
    },
  },
  {
    name: 'restore file',
    run: async app => {
      await openFromSettings(app, /^Restore a backup/);
      await app.checkState('intro', 'Choose your backup file.');
      await chooseFile(app, 'Choose a file', 'Shopping list');
      await app.checkState('wrong', "isn't a Memory Porch backup");
      for (const [stateName, text, expectedText] of [
        ['truncated', BACKUP_TEXT.slice(0, 500), 'Part of this file'],
        ['newer', editBackup({ formatVersion: 999 }), 'from a newer'],
        ['damaged', editBackup({ records: {} }), 'This backup is damaged.'],
        ['empty', editBackup({ records: EMPTY_TABLES }), 'only settings'],
      ]) {
        await chooseFile(app, 'Choose another file', text);
        await app.checkState(stateName, expectedText);
      }
      await setOversizeFile(app);
      await app.pressButton('Choose another file');
      await app.checkState('too large', 'This file is too large.');
      await app.updateDevice({
        pickedDocumentText: BACKUP_TEXT,
        failingCalls: ['documentPicker.copyDocument'],
        pendingCalls: ['fileSystem.readFile'],
      });
      await app.pressButton('Choose another file');
      await app.checkState('unreadable', "Couldn't open the file.");
      await app.updateDevice({ failingCalls: [] });
      await app.pressButton('Try again');
      await app.checkState('busy', 'Checking the file.');
    },
  },
  {
    name: 'restore over records',
    query: { scenario: 'sample' },
    run: async app => {
      await openFromSettings(app, /^Restore a backup/);
      await chooseValidFile(app, { reminderEnabled: true });
      await app.checkState('preview', 'Saved on');
      await app.pressButton('Restore this backup');
      await app.checkState('first question', 'You will lose');
      await app.pressButton('Continue');
      await app.checkState('second question', 'Are you sure?');
      await app.updateDevice({ failingCalls: ['database.write'] });
      await app.pressButton('Replace everything');
      await app.checkState('failed', "Couldn't restore the backup.");
      await app.updateDevice({ failingCalls: ['settingsStorage.write'] });
      await app.pressButton('Try again');
      await app.checkState('settings failed', 'except your settings');
      await app.updateDevice({ failingCalls: [] });
      await app.pressButton('Try again');
      await app.checkState('restored', 'The daily reminder is off.');
    },
  },
  {
    name: 'restore from welcome',
    query: { onboarded: false },
    run: async app => {
      await app.pressButton('Restore a backup');
      await chooseValidFile(app);
      await app.pressButton('Restore this backup');
      await app.checkState('restored', 'Your backup is restored.');
      await app.pressButton('Go to Today');
      await app.checkState('today', '2 days in a row');
      await openFromSettings(app, /^Restore a backup/);
      await chooseValidFile(app);
      await app.updateDevice({ pendingCalls: ['fileSystem.writeFile'] });
      await app.pressButton('Restore this backup');
      await app.pressButton('Continue');
      await app.pressButton('Replace everything');
      await app.checkState('busy', 'Restoring your backup.');
    },
  },
];
