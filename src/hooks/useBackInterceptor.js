import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `onBack` in place of Android's back. `navigation.pop` still leaves. */
export const useBackInterceptor = onBack => {
  const navigation = useNavigation();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          onBack();
        }
      }),
    [navigation, onBack],
  );
};
