const LIST_NAMES = ['People', 'Objects', 'Notes'];

const createListFlow = (scenario, visitList) => ({
  name: `tools lists ${scenario}`,
  query: { scenario },
  run: async app => {
    await app.openTab('Memory Tools');
    for (const listName of LIST_NAMES) {
      await app.pressButton(new RegExp(`^${listName},`));
      await app.checkState(listName, /^Add$/);
      await visitList?.(app, listName);
      await app.pressButton('Back');
    }
  },
});

const visitAlbum = async (app, listName) => {
  if (listName === 'People') {
    await app.pressButton('Photo album');
    await app.checkState('album', 'Photo album');
    await app.pressButton('Back');
  }
};

module.exports = [
  createListFlow('empty'),
  createListFlow('large', visitAlbum),
  createListFlow('longest', async (app, listName) => {
    await visitAlbum(app, listName);
    await app.pressElement(app.findControl('button', /Whitfield/).first());
    await app.checkState(`${listName} editor`, /^Delete this/);
    await app.pressButton('Back');
  }),
  {
    name: 'tools album',
    query: { scenario: 'sample' },
    run: async app => {
      await app.openTab('Memory Tools');
      await app.checkState('hub', 'Objects');
      await app.pressButton(/^People,/);
      await app.checkState('people', 'Anna Lee');
      await app.pressButton('Photo album');
      await app.pressButton(/^Anna Lee/);
      await app.checkState('square photo', 'Drives me on Thursdays.');
      await app.pressButton('Edit');
      await app.pressButton('Save');
      await app.checkState('saved view', /^Saved$/);
      await app.pressButton('Back');
      await app.checkState('album', 'Anna Lee');
    },
  },
  {
    name: 'tools lists single',
    query: { scenario: 'single' },
    run: async app => {
      await app.openTab('Memory Tools');
      await app.updateDevice({ failingCalls: ['database.read'] });
      await app.pressButton(/^People,/);
      await app.checkState('error', "Couldn't load this");
      await app.updateDevice({ failingCalls: [] });
      await app.pressButton('Try again');
      await app.pressButton('Photo album');
      await app.checkState('album without photos', 'No photos yet');
      await app.pressButton('Anna Lee');
      await app.checkState('view without photo', /^Edit$/);
    },
  },
];
