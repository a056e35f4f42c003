import { buildPerson } from '../../../../dev/scenarios/records';
import {
  enterText,
  listControlNames,
  pressButton,
  pressControl,
} from '../../../../test/actions';
import { renderRoute } from '../../../../test/renderScreen';
import { ROUTES } from '../../../constants/routes';

/** Resolves a function that saves the form and resolves the stored person. */
const openEditor = async fields => {
  const person = buildPerson(fields);
  const { readTables } = await renderRoute(ROUTES.PERSON_EDITOR, {
    params: { id: person.id },
    records: { people: [person] },
  });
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
