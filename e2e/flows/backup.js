const fixture = require('../../test/fixtures/v1/backup.json');

/** A version 1 backup with default settings, so restoring it keeps the profile. */
const editBackup = changes =>
  JSON.stringify({ ...fixture, settings: {}, ...changes });

const chooseFile = async (app, buttonName, file) => {
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await fileChooserPromise).setFiles(file);
};

const chooseText = (app, buttonName, text) =>
  chooseFile(app, buttonName, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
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
      await chooseText(app, 'Choose a file', 'Shopping list');
      await app.checkState('wrong', "isn't a Memory Porch backup");
      for (const [stateName, changes, expectedText] of [
        ['one entry', { formatVersion: 2 }, 'only one piece'],
        ['damaged', { records: {} }, 'This backup is damaged.'],
        ['preview', {}, 'Saved on'],
      ]) {
        await chooseText(app, 'Choose another file', editBackup(changes));
        await app.checkState(stateName, expectedText);
      }
      await app.updateDevice({ pendingCalls: ['fileSystem.readTextFile'] });
      await app.pressButton('Restore this backup');
      await app.checkState('busy', '20%');
    },
  },
  {
    name: 'restore over records',
    query: { scenario: 'sample' },
    run: async app => {
      await openFromSettings(app, /^Restore a backup/);
      await chooseText(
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
