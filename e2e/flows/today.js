const MS_PER_HOUR = 3_600_000;

const openAppointments = async app => {
  await app.openTab('Memory Tools');
  await app.pressButton(/^Health/);
  await app.pressControl('radio', 'Appointments');
};

module.exports = [
  {
    name: 'today empty',
    run: async app => {
      await app.checkState('first day', 'Some suggestions');
      await app.pressButton('Add Eat a good meal');
      await app.checkState('one item', 'Edit routine');
      await app.openTab('Progress');
      await app.pressButton(/^Your garden/);
      await app.checkState('garden', 'Next to bloom');
      await app.openTab('Today');
      await app.pressButton('Add item');
      await app.checkState('new item', 'Or add a suggestion');
    },
  },
  {
    name: 'today sample',
    query: { scenario: 'sample' },
    run: async app => {
      await app.checkState('morning', 'Coming up');
      await app.advanceTime(5 * MS_PER_HOUR);
      await app.checkState('afternoon', /2:41\sPM/);
      await app.advanceTime(4 * MS_PER_HOUR);
      await app.checkState('evening', /6:41\sPM/);
      await app.advanceTime(8 * MS_PER_HOUR);
      await app.checkState('night', "It's nighttime");
      await app.pressButton('Edit routine');
      await app.checkState('edit routine', 'Move down');
    },
  },
  {
    name: 'today longest',
    query: { scenario: 'longest' },
    run: async app => {
      await app.checkState('filled', 'Coming up');
      await app.page.clock.setSystemTime('2027-09-22T12:40:00-04:00');
      await app.advanceTime(60_000);
      await app.checkState('widest date', 'Wednesday');
    },
  },
  {
    name: 'today setup',
    query: { scenario: 'single' },
    run: async app => {
      await app.pressButton(/^Make it yours/);
      await app.checkState('steps', 'Save a backup');
      await app.pressButton('Hide these steps');
      await app.checkState('hide', 'Hide these steps?');
      await app.pressButton('Hide');
      await app.pressControl('checkbox', /^Morning pills/);
      await app.pressControl('checkbox', /^Morning pills/);
      await app.checkState('untick', 'Remove the check mark?');
      await app.pressButton('Keep it');
      await app.pressButton('Edit routine');
      await app.pressButton(/^Morning pills/);
      await app.pressButton('Delete this routine item');
      await app.pressButton('Delete');
      await app.checkState('empty routine', 'No items yet');
    },
  },
  {
    name: 'today simplified',
    query: {
      scenario: 'sample',
      simplified: true,
      restoredAt: JSON.stringify('2027-01-08T12:00:00.000Z'),
    },
    run: async app => {
      await app.checkState('restored', 'may be missing');
      await app.openTab('Games');
      await app.updateDevice({ failingCalls: ['database.read'] });
      await app.openTab('Today');
      await app.checkState('load error', "Couldn't load this");
    },
  },
  {
    name: 'garden large',
    query: { scenario: 'large' },
    run: async app => {
      await app.openTab('Progress');
      await app.pressButton(/^Your garden/);
      await app.checkState('all kinds', /hydrangeas/);
    },
  },
  {
    name: 'appointments empty',
    run: async app => {
      await openAppointments(app);
      await app.checkState('list', 'No appointments yet');
      await app.pressButton('Add an appointment');
      await app.enterText('Title', 'Physical therapy');
      await app.pressButton('Choose a day');
      await app.pressControl('radio', /^Thursday, January\s7/);
      await app.pressButton(/^Use /);
      await app.pressButton('Choose a time');
      await app.pressButton(/^Use /);
      await app.pressControl('radio', 'Every week');
      await app.pressControl('radio', '12 visits');
      await app.checkState('series', 'Final visit');
      await app.pressButton('Save');
      await app.checkState('past time', 'This time has already passed');
      await app.pressButton('Save anyway');
      await app.checkState('saved', /^Week of/);
    },
  },
  {
    name: 'appointments sample',
    query: { scenario: 'sample' },
    run: async app => {
      await openAppointments(app);
      await app.pressButton(/^Physical therapy, Today/);
      await app.pressButton('Delete this appointment');
      await app.checkState('delete', 'Delete this and 2 later visits');
      await app.pressButton('Keep');
      await app.pressButton('Back');
      await app.checkState('weeks', 'This week');
      // Without its patch, FlashList then renders the next row twice.
      await app.pressButton(/^Physical therapy, Today/);
      await app.pressButton('Delete this appointment');
      await app.pressButton('Delete');
      await app.checkState('deleted week', 'Next week');
    },
  },
];
