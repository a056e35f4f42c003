const LISTS = [
  { name: 'People', emptyText: 'No people yet' },
  { name: 'Objects', emptyText: 'No objects yet' },
  { name: 'Health', emptyText: 'No medications yet' },
  { name: 'Notes', emptyText: 'No notes yet' },
  { name: 'Safety', emptyText: 'No contacts yet' },
];

const createListFlow = (scenario, visitEditor) => ({
  name: `lists ${scenario}`,
  query: { scenario },
  run: async app => {
    await app.openTab('Memory Tools');
    for (const { name, emptyText } of LISTS) {
      await app.pressButton(new RegExp(`^${name},`));
      await app.checkState(
        name,
        scenario === 'empty' ? emptyText : /^(Add|Call)$/,
      );
      await visitEditor?.(app, name);
      await app.pressButton('Back');
    }
  },
});

const visitLongestEditor = async (app, listName) => {
  await app.pressElement(app.findControl('button', /Margaret/).first());
  await app.checkState(`${listName} editor`, /^Delete this/);
  await app.pressButton('Back');
};

module.exports = [
  createListFlow('empty'),
  createListFlow('single'),
  createListFlow('large'),
  createListFlow('longest', visitLongestEditor),
  {
    name: 'lists unavailable',
    run: async app => {
      await app.openTab('Memory Tools');
      await app.updateDevice({ failingCalls: ['database.read'] });
      await app.pressButton(/^People/);
      await app.checkState('error', "Couldn't load this");
      await app.pressButton('Back');
      await app.updateDevice({
        failingCalls: [],
        pendingCalls: ['database.read'],
      });
      await app.pressButton(/^Notes/);
      await app.checkState('loading', 'Back');
    },
  },
  {
    name: 'search',
    query: { scenario: 'sample' },
    run: async app => {
      await app.openTab('Memory Tools');
      await app.checkState('hub', 'Names and faces');
      await app.enterText('Find anything you saved', 'ro');
      await app.checkState('matches', /\d+ matches/);
      await app.enterText('Find anything you saved', 'zebra');
      await app.checkState('no match', 'Nothing matches that');
    },
  },
];
