import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onBack` instead of Android's back. `navigation.pop` still leaves. */
export const useBackInterceptor = onBack => {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          handleBack();
        }
      }),
    [navigation],
  );
};
