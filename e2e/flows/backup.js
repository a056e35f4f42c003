const { zipSync } = require('fflate');
const fixture = require('../../test/fixtures/v1/backup.json');

/** A version 1 backup with default settings, so restoring it keeps the profile. */
const editBackup = changes =>
  JSON.stringify({ ...fixture, settings: {}, ...changes });

const chooseFile = async (app, buttonName, file) => {
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooserPromise).setFiles(file);
};

const chooseContent = (app, buttonName, content) =>
  chooseFile(app, buttonName, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });

/** Only the size of this photo is read, because no open screen shows it. */
const enlargePhoto = app =>
  app.page.evaluate(() => {
    window.device.files.set('/documents/photos/tom.jpg', { length: 3e9 });
  });

const openFromSettings = async (app, rowName) => {
  await app.openTab('Settings');
  await app.pressButton(rowName);
};

const [metformin] = fixture.records.medications;
const CHANGED_RECORDS = {
  ...fixture.records,
  medications: [
    { ...metformin, dose: '850 mg', times: ['08:00'] },
    { ...metformin, id: 'added', name: 'Hydrochlorothiazide', dose: '25 mg' },
  ],
};

const createArchive = (entryPath, { isEncrypted = false } = {}) => {
  const archive = Buffer.from(zipSync({ [entryPath]: Buffer.from('{}') }));
  archive[archive.indexOf('PK\x01\x02') + 8] = Number(isEncrypted);
  return archive;
};

// Each is `[stateName, content, expectedText]`.
const REFUSED_FILES = [
  ['wrong format', 'Shopping list', "isn't a Memory Porch backup"],
  ['one entry', editBackup({ formatVersion: 2 }), 'only one piece'],
  ['damaged', editBackup({ records: {} }), 'This backup is damaged.'],
  ['truncated', editBackup().slice(0, 500), 'Part of this file is missing.'],
  ['newer', editBackup({ formatVersion: 3 }), 'a newer Memory Porch'],
  ['encoding', Buffer.from(editBackup(), 'utf16le'), 'changed some letters'],
  ['nested', createArchive('Memory Porch backup.zip'), 'inside this file'],
  [
    'encrypted',
    createArchive('manifest.json', { isEncrypted: true }),
    'locked with a password',
  ],
];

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
      await enlargePhoto(app);
      await app.pressButton('Try again');
      await app.checkState('too large', "Your photos don't fit");
      const downloadPromise = app.page.waitForEvent('download');
      await app.pressButton('Save without photos');
      await app.checkState('saved', 'Your backup is saved');
      await app.pressButton('Done');

      await app.pressButton(/^Restore a backup/);
      await chooseFile(
        app,
        'Choose a file',
        await (await downloadPromise).path(),
      );
      await app.checkState('own preview', 'Saved on');
      await app.pressButton('Save a backup first');
      await app.pressButton('Choose where to save');
      await app.pressButton('Save without photos');
      await app.checkState('saved first without photos', 'remove the photos');
    },
  },
  {
    name: 'restore from welcome',
    query: { onboarded: false },
    run: async app => {
      await app.pressButton('Restore a backup');
      await app.checkState('intro', 'Choose your backup file.');
      await chooseContent(app, 'Choose a file', editBackup());
      await app.checkState('preview', 'Saved on');
      await app.updateDevice({ pendingCalls: ['fileSystem.readTextFile'] });
      await app.pressButton('Restore this backup');
      await app.checkState('busy', '20%');
    },
  },
  {
    name: 'restore refused',
    query: { onboarded: false },
    run: async app => {
      await app.pressButton('Restore a backup');
      await chooseContent(app, 'Choose a file', '');
      await app.checkState('empty', 'This file is empty.');
      for (const [stateName, content, expectedText] of REFUSED_FILES) {
        await chooseContent(app, 'Choose another file', content);
        await app.checkState(stateName, expectedText);
      }
      await app.updateDevice({ failingCalls: ['documentPicker.copyDocument'] });
      await chooseContent(app, 'Choose another file', editBackup());
      await app.checkState('failed', "Couldn't open the file.");
      await app.updateDevice({
        failingCalls: [],
        pendingCalls: ['documentPicker.copyDocument'],
      });
      await chooseContent(app, 'Try again', editBackup());
      await app.checkState('checking', 'Checking the file.');
    },
  },
  {
    name: 'restore over records',
    query: { scenario: 'sample' },
    run: async app => {
      await openFromSettings(app, /^Restore a backup/);
      await chooseContent(
        app,
        'Choose a file',
        editBackup({
          settings: { reminderEnabled: true },
          records: CHANGED_RECORDS,
        }),
      );
      await app.checkState('preview', 'Saved on');
      await app.pressButton('Save a backup first');
      await app.pressButton('Choose where to save');
      await app.checkState('saved first', 'Nothing has been restored yet.');
      await app.pressButton('Continue');
      await app.pressButton('Restore this backup');
      await app.checkState('first confirmation', 'Replace your records?');
      await app.pressButton('Continue');
      await app.checkState('second confirmation', 'Are you sure?');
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
];
