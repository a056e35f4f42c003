import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import { useEditor } from '../../../components/form/useEditor';
import { ROUTES } from '../../../constants/routes';

const DifferentDoseButton = () => {
  const navigation = useNavigation();
  const { storedRecord } = useEditor();

  // This editor must close: saving it later would undo the end date that "Instead" sets.
  const handlePress = () =>
    navigation.replace(ROUTES.MEDICATION_EDITOR, {
      initialValues: { name: storedRecord.name, otherDose: storedRecord },
    });

  return (
    storedRecord && (
      <Button
        label="Add a different dose"
        variant="secondary"
        className="mt-3"
        onPress={handlePress}
      />
    )
  );
};

export default DifferentDoseButton;
