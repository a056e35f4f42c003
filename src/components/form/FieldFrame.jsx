import { useContext } from 'react';
import { View } from 'react-native';
import AppText from '../AppText';
import DetailText from '../DetailText';
import { FieldElementsContext } from './FieldElementsContext';
import FieldError from './FieldError';

/** The label above a form control and the `error` message under it. */
const FieldFrame = ({
  name,
  label,
  hint,
  isOptional = false,
  error,
  children,
}) => {
  const fieldElements = useContext(FieldElementsContext);

  const registerElement = element => {
    fieldElements.set(name, element);
  };

  return (
    <View ref={registerElement} className="gap-2">
      <AppText weight="bold">
        {label}
        {isOptional && <DetailText> (optional)</DetailText>}
      </AppText>
      {hint && <DetailText className="-mt-2">{hint}</DetailText>}
      {children}
      {error && <FieldError message={error} />}
    </View>
  );
};

export default FieldFrame;
