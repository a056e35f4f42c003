module.exports = [
  {
    name: 'tools editors',
    query: { scenario: 'sample' },
    run: async app => {
      await app.openTab('Memory Tools');
      await app.pressButton(/^Objects,/);
      await app.checkState('objects', 'Hall drawer');
      await app.pressButton('Add');
      await app.checkState('new object', 'Wallet');
      await app.pressButton('Back');
      await app.pressButton('Back');

      await app.pressButton(/^People,/);
      await app.pressButton(/^Anna Lee/);
      await app.pressButton('Delete this person');
      await app.checkState('delete dialog', 'Delete Anna Lee?');
      await app.pressButton('Delete');
      await app.pressButton('Add');
      await app.pressButton('Save');
      await app.checkState('missing name', 'Please enter a name.');
      await app.enterText('Name', 'Maria');
      await app.enterText('Relationship', 'Niece');
      await app.pressButton('Add a birthday');
      await app.pressControl('radio', 'September');
      await app.pressControl('radio', 'September 30');
      await app.pressButton(/^Change birthday/);
      await app.checkState('birthday month', 'Choose a month');
      await app.pressControl('radio', 'September');
      await app.checkState('birthday day', 'Choose a day');
      await app.pressControl('radio', 'September 28');

      await app.updateDevice({ imagePickerStatus: 'denied' });
      await app.pressButton('Take photo');
      await app.checkState('camera denied', 'Camera access is off');
      await app.updateDevice({
        imagePickerStatus: 'picked',
        failingCalls: ['database.write'],
      });
      await app.pressButton('Choose photo');
      await app.pressButton('Change photo');
      await app.checkState('photo choices', 'Remove photo');
      await app.pressButton('Save');
      await app.checkState('failed save', "Couldn't save that");
      await app.pressButton('OK');
      await app.pressButton('Back');
      await app.checkState('unsaved changes', 'Leave without saving?');
    },
  },
];
