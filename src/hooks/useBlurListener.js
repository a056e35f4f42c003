import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `listener` each time the screen loses the navigation focus. */
export const useBlurListener = listener => {
  const navigation = useNavigation();

  useEffect(
    () => navigation.addListener('blur', listener),
    [navigation, listener],
  );
};
