const openMedications = async app => {
  await app.openTab('Memory Tools');
  await app.pressButton(/^Health/);
};

const advanceMinutes = (app, minuteCount) =>
  app.advanceTime(minuteCount * 60_000);

module.exports = [
  {
    name: 'doses',
    query: { scenario: 'sample' },
    run: async app => {
      await app.pressControl('checkbox', /^9:00\sAM, Metformin/);
      await app.checkState('morning', 'Last checked off today');
      await app.pressControl('checkbox', /^6:00\sPM, Metformin/);
      await app.checkState('early', 'Was this already taken?');
      await app.pressButton('Not yet');
      await app.pressButton(/^I took this now/);
      await app.checkState('as needed', 'Check off a dose now?');
      await app.pressButton('Yes, I took it');
      // From 9:41 AM to 10:05 PM, and then to 2:10 AM.
      await advanceMinutes(app, 12 * 60 + 24);
      await app.pressControl('checkbox', /^10:00\sPM/);
      await app.openTab('Games');
      await advanceMinutes(app, 4 * 60 + 5);
      await app.openTab('Today');
      await app.checkState('night', "Friday's medications");
    },
  },
  {
    name: 'dose history',
    query: { scenario: 'sample' },
    run: async app => {
      await app.pressButton('History');
      await app.checkState('ticks', 'Yesterday, Thursday');
      await app.pressControl('radio', 'Not checked');
      await app.pressControl('checkbox', /^Simvastatin/);
      await app.checkState('late question', 'Was this dose taken?');
      await app.pressButton('Yes, I took it');
      await app.checkState('late doses', 'Checked off today');
      await app.pressControl('checkbox', /^Simvastatin/);
      await app.checkState('untick', 'Remove the check mark?');
    },
  },
  {
    name: 'dose history longest',
    query: { scenario: 'longest' },
    run: async app => {
      await app.pressButton('History');
      await app.checkState('clock change', 'before the clock changed');
      await app.pressControl('radio', 'Not checked');
      await app.checkState('other tick', 'Another dose was checked off');
    },
  },
  {
    name: 'medications new',
    run: async app => {
      await openMedications(app);
      await app.checkState('empty', 'No medications yet');
      await app.pressButton('Add a medication');
      await app.enterText('Name', 'Warfarin');
      await app.enterText('Dose', '5 mg');
      await app.pressControl('radio', 'Every few days');
      await app.pressButton('Save');
      await app.checkState('errors', 'Please choose the first day.');
      await app.pressControl('radio', 'Certain days');
      for (const name of ['Monday', 'Wednesday', 'Friday', /^6:00\sPM/]) {
        await app.pressControl('checkbox', name);
      }
      await app.checkState('weekly', 'Next: today, then Monday');
      await app.pressButton('Clear the days and times');
      await app.checkState('clear', 'Clear the days and times?');
      await app.pressButton('Clear');
      await app.pressButton('Save');
      await app.checkState('no days', 'Days not entered');
      await app.openTab('Today');
      await app.checkState('not listed', '1 medication is not listed');
      await app.pressButton('History');
      await app.checkState('no ticks', 'will be listed here');
      await app.pressControl('radio', 'Not checked');
      await app.checkState('no late doses', 'nothing to check off');
    },
  },
  {
    name: 'medications sample',
    query: { scenario: 'sample' },
    run: async app => {
      await openMedications(app);
      await app.checkState('list', 'does not ring');
    },
  },
  {
    name: 'medications edit',
    query: { scenario: 'single' },
    run: async app => {
      await openMedications(app);
      await app.pressButton(/^Metformin/);
      await app.pressButton(/^Change 8:00/);
      await app.pressButton('Hour later');
      await app.pressButton(/^Use /);
      await app.checkState('editor', 'Add a different dose');
      await app.pressButton('Add a different dose');
      await app.pressButton('Leave');
      await app.pressControl('radio', 'Instead of 500 mg');
      await app.checkState('different dose', 'Next: tomorrow');
      await app.pressControl('radio', 'As well as 500 mg');
      await app.pressButton('Save');
      await app.checkState('duplicate', 'You already have');
    },
  },
];
