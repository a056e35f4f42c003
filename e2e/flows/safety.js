const openSafety = async app => {
  await app.openTab('Memory Tools');
  await app.pressButton(/^Safety/);
};

module.exports = [
  {
    name: 'safety contacts',
    query: { scenario: 'sample', dialerStatus: 'unavailable' },
    run: async app => {
      await openSafety(app);
      await app.checkState('list', 'Rosa Diaz');
      await app.pressButton('Call Rosa Diaz');
      await app.checkState('calling unavailable', "Calling isn't available");
      await app.pressButton('Close');
      await app.updateDevice({ dialerStatus: 'unconfirmed' });
      await app.pressButton('Call Rosa Diaz');
      await app.checkState('call unconfirmed', 'Close');
      await app.pressButton('Close');
      await app.pressButton(/^Edit Rosa Diaz/);
      await app.enterText('Phone number', '1-800-FLOWERS');
      await app.pressButton('Save');
      await app.checkState('invalid number', 'the whole number in digits');
      await app.enterText('Phone number', '303-555-014');
      await app.pressButton('Save');
      await app.checkState('impossible number', 'Save anyway?');
      await app.pressButton('Save anyway');
      await app.pressButton('Change order');
      await app.checkState('order', 'Move down');
      await app.pressButton('Back');
      await app.pressButton(/^Emergency card/);
      await app.checkState('emergency card', 'Penicillin');
    },
  },
  {
    name: 'safety new card',
    run: async app => {
      await openSafety(app);
      await app.checkState('no contacts', 'No contacts yet');
      await app.pressButton(/^Emergency card/);
      await app.checkState('empty', 'Name not entered');
      await app.pressButton('Fill in your card');
      await app.enterText('Your name', 'Helen Diaz');
      await app.enterText('Date of birth', '2/30/1944');
      await app.pressButton('Save');
      await app.checkState('impossible date', "isn't on the calendar");
      await app.enterText('Date of birth', '5/2/44');
      await app.pressButton('Save');
      await app.checkState('saved', 'Born May 2, 1944');
    },
  },
  {
    name: 'safety longest card',
    query: { scenario: 'longest' },
    run: async app => {
      await openSafety(app);
      await app.pressButton(/^Emergency card/);
      await app.checkState('filled', 'Born September 28, 1924');
    },
  },
];
