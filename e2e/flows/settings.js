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
      await app.pressButton(/^Privacy/);
      await app.checkState('privacy', 'Nothing is collected');
      await app.pressButton('Back');
      await app.pressButton('Delete all data');
      await app.checkState('first delete question', 'Delete all data?');
      await app.pressButton('Continue');
      await app.checkState('second delete question', 'Are you sure?');
      await app.updateDevice({ pendingCalls: ['fileSystem.listPhotoNames'] });
      await app.pressButton('Delete everything');
      await app.checkState('deleting', 'Deleting your data');
      await app.updateDevice({ failingCalls: ['settingsStorage.write'] });
      await app.advanceTime(60_000);
      await app.checkState('deletion pending', "Couldn't finish deleting");
      // The app logs the timeout that this flow causes.
      app.consoleErrors.shift();
    },
  },
];
