import { useEffect } from 'react';
import PhotoField from '../../../components/form/PhotoField';
import RecordEditor from '../../../components/form/RecordEditor';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import { useBackgroundOperation } from '../../../hooks/useBackgroundOperation';
import { deleteUnusedPhotos } from '../../../operations/deleteUnusedPhotos';

const PersonEditor = () => {
  const runPhotoCleanup = useBackgroundOperation(deleteUnusedPhotos);

  // Closing the editor removes a replaced, removed or discarded photo alike.
  useEffect(() => runPhotoCleanup, [runPhotoCleanup]);

  return (
    <RecordEditor table="people">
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
