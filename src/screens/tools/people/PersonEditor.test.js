import { buildPerson } from '../../../../dev/scenarios/records';
import {
  enterText,
  listControlNames,
  openTool,
  pressButton,
  pressControl,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

/** Resolves a function that saves the form and resolves the stored person. */
const openEditor = async fields => {
  const { readTables } = await renderApp({
    records: { people: [buildPerson(fields)] },
  });
  await openTool('People');
  await pressButton('Anna Lee');
  return async () => {
    await pressButton('Save');
    return (await readTables()).people[0];
  };
};

test('saves February 29 as a birthday', async () => {
  const savePerson = await openEditor();

  await pressButton('Add a birthday');
  await pressControl('radio', 'February');
  await pressControl('radio', 'February 29');

  expect(await savePerson()).toMatchObject({ birthday: '02-29' });
});

test('removes a birthday', async () => {
  const savePerson = await openEditor({ birthday: '03-14' });

  await pressButton('Remove birthday');

  expect(await savePerson()).toMatchObject({ birthday: null });
});

test('lets a second suggestion correct the first', async () => {
  const savePerson = await openEditor();

  await pressButton('Fill in Son');
  await pressButton('Fill in Daughter');

  expect(await savePerson()).toMatchObject({ relationship: 'Daughter' });
});

test('offers no suggestion that would replace typed text', async () => {
  await openEditor();

  enterText('Relationship', 'Niece');

  expect(listControlNames('button', /^Fill in/)).toEqual([]);
});
