const createToolFlow = (toolName, visitStates) => ({
  name: `tool ${toolName}`,
  query: { scenario: 'sample' },
  run: async app => {
    await app.openTab('Memory Tools');
    await app.pressButton(new RegExp(`^${toolName},`));
    await visitStates(app);
  },
});

module.exports = [
  createToolFlow('People', async app => {
    await app.checkState('list', 'Anna Lee');
    await app.pressButton(/^Anna Lee/);
    await app.pressButton('Delete this person');
    await app.checkState('delete dialog', 'Delete Anna Lee?');
    await app.pressButton('Delete');
    await app.pressButton('Add');
    await app.pressButton('Save');
    await app.checkState('missing name', 'Please enter a name.');
    await app.enterText('Name', 'Maria');
    await app.updateDevice({ imagePickerStatus: 'denied' });
    await app.pressButton('Take photo');
    await app.checkState('camera denied', 'Camera access is off');
    await app.pressButton('OK');
    await app.updateDevice({
      imagePickerStatus: 'picked',
      failingCalls: ['database.write'],
    });
    await app.pressButton('Choose photo');
    await app.checkState('photo', 'Remove photo');
    await app.pressButton('Save');
    await app.checkState('failed save', "Couldn't save that");
    await app.pressButton('OK');
    await app.pressButton('Back');
    await app.checkState('unsaved changes', 'Leave without saving?');
  }),

  createToolFlow('Health', async app => {
    await app.checkState('list', 'Alendronate');
    await app.pressButton('Add a medication');
    await app.pressButton('Add a time');
    await app.checkState('time picker', 'in the morning');
    await app.enterText('Minute', '75');
    await app.checkState('invalid time', 'Please enter minutes');
    await app.enterText('Minute', '30');
    await app.pressButton('Use this time');
    await app.checkState('new medication', 'Remove');
  }),

  {
    name: 'tool appointment',
    run: async app => {
      await app.openTab('Memory Tools');
      await app.pressButton(/^Health/);
      await app.pressButton('Add an appointment');
      await app.pressButton('Save');
      await app.checkState('missing fields', 'Please choose a day and a time.');
      await app.pressButton('Choose a day');
      await app.pressControl('radio', 'Wednesday, January 13');
      await app.checkState('date picker', 'January 2027');
    },
  },

  createToolFlow('Safety', async app => {
    await app.pressButton('Call Rosa Diaz');
    await app.checkState('calling unavailable', "Calling isn't available");
    await app.pressButton('Close');
    await app.updateDevice({ dialerStatus: 'unconfirmed' });
    await app.pressButton('Call Rosa Diaz');
    await app.checkState('call unconfirmed', 'Close');
    await app.pressButton('Close');
    await app.pressButton('Change order');
    await app.checkState('order', 'Move down');
    await app.pressButton('Back');
    await app.pressButton('Add');
    await app.enterText('Name', 'Dr. Patel');
    await app.enterText('Phone number', '555 0143 x12');
    await app.pressButton('Save');
    await app.checkState('invalid number', 'Please remove the extension.');
  }),
];
