import { useEffect } from 'react';
import RecordEditor from '../../../components/form/RecordEditor';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import { findPerson } from '../../../database/people';
import { PERSON_RULES } from '../../../domain/recordRules';
import { useBackgroundOperation } from '../../../hooks/useBackgroundOperation';
import { deleteUnusedPhotos } from '../../../operations/deleteUnusedPhotos';
import { deletePerson, savePerson } from '../../../operations/people';
import PhotoField from './PhotoField';

const EMPTY_PERSON = {
  name: '',
  relationship: '',
  notes: '',
  photoUri: null,
  useInGames: true,
};

const PersonEditor = () => {
  const runPhotoCleanup = useBackgroundOperation(deleteUnusedPhotos);

  // Closing the editor removes a replaced, removed or discarded photo alike.
  useEffect(() => runPhotoCleanup, [runPhotoCleanup]);

  return (
    <RecordEditor
      addTitle="Add a person"
      editTitle="Edit person"
      deleteLabel="Delete this person"
      nameField="name"
      emptyRecord={EMPTY_PERSON}
      rules={PERSON_RULES}
      findRecord={findPerson}
      saveOperation={savePerson}
      deleteOperation={deletePerson}
    >
      <PhotoField />
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField name="relationship" label="Relationship" isOptional />
      <TextField name="notes" label="Notes" isOptional multiline />
      <SwitchField
        name="useInGames"
        title="Use in games"
        detail="In Faces & Names"
      />
    </RecordEditor>
  );
};

export default PersonEditor;
