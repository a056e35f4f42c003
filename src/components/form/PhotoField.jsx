import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { View } from 'react-native';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useOperation } from '../../hooks/useOperation';
import { importPhoto } from '../../operations/importPhoto';
import { hideMessage, showErrorMessage } from '../../utils/messages';
import Avatar from '../Avatar';
import Button from '../Button';
import { useFormField } from './useFormField';

const DENIAL_MESSAGES = {
  camera: "Camera access is off in your phone's settings.",
  library: "Photo access is off in your phone's settings.",
};

const PhotoField = () => {
  const isSideBySide = useColumnCount(160, 2) === 2;
  const { value: name } = useFormField('name');
  const { value: photoUri, setValue: setPhotoUri } = useFormField('photoUri');
  const [runImport] = useOperation(
    importPhoto,
    "Couldn't add that photo. Please try again.",
  );

  const pickPhoto = async source => {
    hideMessage();
    const { value: result } = await runImport(source);
    if (result?.status === 'picked') {
      setPhotoUri(result.photoUri);
    } else if (result?.status === 'denied') {
      showErrorMessage(DENIAL_MESSAGES[source]);
    } else if (result?.status === 'unavailable') {
      showErrorMessage("The camera isn't available on this device.");
    }
  };

  const renderButton = (label, icon, source) => (
    <Button
      label={label}
      icon={isSideBySide ? icon : undefined}
      variant="tinted"
      isSmall
      onPress={() => pickPhoto(source)}
    />
  );

  return (
    <View className={`items-center gap-3 ${isSideBySide ? 'flex-row' : ''}`}>
      <Avatar name={name} photoUri={photoUri} size={116} />
      <View className={`gap-2 ${isSideBySide ? 'flex-1' : 'self-stretch'}`}>
        {renderButton('Take photo', faCamera, 'camera')}
        {renderButton('Choose photo', faImage, 'library')}
        {photoUri && (
          <Button
            label="Remove photo"
            variant="link"
            isSmall
            onPress={() => setPhotoUri(null)}
          />
        )}
      </View>
    </View>
  );
};

export default PhotoField;
