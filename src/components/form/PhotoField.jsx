import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useOperation } from '../../hooks/useOperation';
import { useRevealOnAppear } from '../../hooks/useRevealOnAppear';
import { importPhoto } from '../../operations/importPhoto';
import { hideMessage, showErrorMessage } from '../../utils/messages';
import Button from '../Button';
import Photo from '../Photo';
import FieldFrame from './FieldFrame';
import PhotoSourceButtons from './PhotoSourceButtons';
import { useEditor } from './useEditor';
import { useFormField } from './useFormField';

const DENIAL_MESSAGES = {
  camera: "Camera access is off in your phone's settings.",
  library: "Photo access is off in your phone's settings.",
};

/**
 * Edits the `photoUri` of any record type. "Change photo" opens its choices in
 * the form, because iOS cannot present a picker while a modal is dismissing.
 */
const PhotoField = ({ hint }) => {
  const { accessibility } = useServices();
  const { runBusyTask } = useEditor();
  const isSideBySide = useColumnCount(160, 2) === 2;
  const { value: photoUri, setValue: setPhotoUri } = useFormField('photoUri');
  const [isChanging, setIsChanging] = useState(false);
  const choicesRef = useRevealOnAppear(isChanging);
  const [runImport] = useOperation(
    importPhoto,
    "Couldn't add that photo. Please try again.",
  );

  const applyPhoto = newPhotoUri => {
    setPhotoUri(newPhotoUri);
    setIsChanging(false);
    accessibility.announce(newPhotoUri ? 'Photo added' : 'Photo removed');
  };

  const pickPhoto = async source => {
    hideMessage();
    const { value: result } = await runImport(source);
    if (result?.status === 'picked') {
      applyPhoto(result.photoUri);
    } else if (result?.status === 'denied') {
      showErrorMessage(DENIAL_MESSAGES[source]);
    } else if (result?.status === 'unavailable') {
      showErrorMessage("The camera isn't available on this device.");
    }
  };

  const handlePick = source => runBusyTask(() => pickPhoto(source));

  return (
    <FieldFrame name="photoUri" label="Photo" hint={hint} isOptional>
      <View className={`items-center gap-3 ${isSideBySide ? 'flex-row' : ''}`}>
        {(photoUri || isSideBySide) && (
          <Photo photoUri={photoUri} size={isSideBySide ? 120 : 168} />
        )}
        <View className={`gap-2 ${isSideBySide ? 'flex-1' : 'self-stretch'}`}>
          {photoUri ? (
            <Button
              label={isChanging ? 'Keep this photo' : 'Change photo'}
              variant="secondary"
              isSmall
              onPress={() => setIsChanging(!isChanging)}
            />
          ) : (
            <PhotoSourceButtons onPick={handlePick} />
          )}
        </View>
      </View>
      {isChanging && (
        <View ref={choicesRef} className="gap-2 pt-1">
          <PhotoSourceButtons onPick={handlePick} />
          <Button
            label="Remove photo"
            variant="danger"
            isSmall
            onPress={() => applyPhoto(null)}
          />
        </View>
      )}
    </FieldFrame>
  );
};

export default PhotoField;
