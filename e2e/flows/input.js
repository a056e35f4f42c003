const NOTE_DRAFT = {
  table: 'notes',
  routeParams: {},
  values: { title: 'Ask Dr. Patel', body: 'Is it all right to' },
};

module.exports = [
  {
    name: 'input saving',
    query: { scenario: 'sample' },
    run: async app => {
      await app.openTab('Memory Tools');
      await app.pressButton(/^People/);
      await app.pressButton('Add');
      await app.enterText('Name', 'Anna Lee');
      await app.pressButton('Save');
      await app.checkState('duplicate', 'You already have a person');
      await app.updateDevice({ failingCalls: ['database.write'] });
      await app.pressButton('Save anyway');
      await app.checkState('message', "Couldn't save that");
      await app.updateDevice({ failingCalls: [], callDelayMs: 5000 });
      await app.enterText('Name', 'Zoe Park');
      await app.pressButton('Save');
      await app.checkState('busy', 'Saving…');
      await app.updateDevice({ callDelayMs: 0 });
      await app.advanceTime(5000);
      await app.checkState('saved row', 'People');
    },
  },

  {
    name: 'input pickers',
    run: async app => {
      await app.openTab('Memory Tools');
      await app.pressButton(/^Health/);
      await app.pressControl('radio', 'Appointments');
      await app.pressButton('Add an appointment');
      await app.pressButton('Choose a day');
      await app.pressControl('radio', /^Wednesday, January\s13/);
      await app.checkState('day', 'January 2027');
      await app.pressButton('Back');
      await app.pressButton('Choose a time');
      await app.checkState('time', 'in the morning');
      await app.enterText('Minute', '75');
      await app.checkState('invalid time', 'Please enter minutes');
    },
  },

  {
    name: 'input from Today',
    query: { scenario: 'sample', pendingCalls: 'pdfGenerator.generatePdf' },
    run: async app => {
      await app.pressButton('Add item');
      await app.page.getByRole('textbox').fill('Feed the cat');
      await app.pressButton('Save');
      await app.checkState('saved row', /^Saved$/);
      await app.pressButton('Safety');
      await app.pressButton(/^Emergency card/);
      await app.pressButton(/^Print/);
      await app.checkState('exclusive operation', 'Please wait');
    },
  },

  {
    name: 'input deleted record',
    query: { scenario: 'single' },
    run: async app => {
      await app.openTab('Memory Tools');
      await app.pressButton(/^Notes/);
      await app.pressButton(/^Trash day/);
      await app.pressButton('Delete this note');
      // The list's reload is delayed, so the deleted row can still be pressed.
      await app.page.evaluate(() => {
        window.device.onStorageChange = () => {
          window.device.callDelayMs = 5000;
        };
      });
      await app.pressButton('Delete');
      await app.pressButton(/^Trash day/);
      await app.updateDevice({ callDelayMs: 0 });
      await app.advanceTime(5000);
      await app.checkState('notice', 'This note has been deleted.');
    },
  },

  {
    name: 'input draft',
    query: { draftText: JSON.stringify(JSON.stringify(NOTE_DRAFT)) },
    run: app => app.checkState('reopened', "It isn't saved yet."),
  },
];
