module.exports = [
  {
    name: 'settings',
    query: { grantsNotificationPermission: false },
    run: async app => {
      await app.openTab('Settings');
      await app.checkState('defaults', 'Text size');
      await app.pressControl('switch', /^Voice guidance/);
      await app.pressControl('switch', 'Daily reminder');
      await app.checkState(
        'hints',
        "Reminders are off in your phone's settings",
      );
      await app.updateDevice({ grantsNotificationPermission: true });
      await app.pressControl('switch', 'Daily reminder');
      await app.checkState('reminder on', 'Reminder time');
      await app.pressButton('Delete all data');
      await app.checkState('first delete question', 'Delete all data?');
      await app.pressButton('Continue');
      await app.checkState('second delete question', 'Are you sure?');
    },
  },
];
