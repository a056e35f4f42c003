module.exports = [
  {
    name: 'today empty',
    run: async app => {
      await app.checkState('first day', 'Some suggestions');
      await app.pressButton('Add Take a short walk');
      await app.checkState('one item', 'Edit routine');
      await app.pressButton('Add item');
      await app.checkState('new item', 'Or add a suggestion');
    },
  },
  {
    name: 'today sample',
    query: { scenario: 'sample' },
    run: async app => {
      await app.checkState('filled', "Today's medications");
      await app.pressControl('checkbox', /^6:00\sPM/);
      await app.checkState('early dose', 'Did you take this already?');
      await app.pressButton('Not yet');
      await app.pressControl('checkbox', /^8:00\sAM/);
      await app.checkState('untick', 'Remove the check mark?');
      await app.pressButton('Keep it');
      await app.pressButton('Edit routine');
      await app.checkState('edit routine', 'Move down');
    },
  },
  {
    name: 'today longest',
    query: { scenario: 'longest' },
    run: app => app.checkState('filled', "Today's medications"),
  },
  {
    name: 'today duplicate item',
    query: { scenario: 'single' },
    run: async app => {
      await app.openTab('Memory Tools');
      await app.pressButton(/^Health/);
      await app.pressButton(/^Metformin/);
      await app.pressControl('switch', /^I take this every day/);
      await app.pressButton('Save');
      await app.openTab('Today');
      await app.checkState('offer', 'their own boxes');
      await app.pressButton('Edit routine');
      await app.pressButton(/^Morning pills/);
      await app.checkState('edit item', 'Delete this routine item');
      await app.pressButton('Delete this routine item');
      await app.pressButton('Delete');
      await app.checkState('empty routine', 'No items yet');
    },
  },
  {
    name: 'today simplified',
    query: { scenario: 'sample', simplified: true },
    run: async app => {
      await app.checkState('filled', 'About 7 minutes');
      await app.openTab('Safety');
      await app.checkState('safety tab', 'Change order');
    },
  },
];
