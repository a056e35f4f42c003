import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { InputLockContext } from '../../context/InputLockContext';
import { selectExclusiveOperation } from '../../store/exclusiveOperationSlice';

/** Disables every control, and Android's back, while `runExclusively` runs. */
const ExclusiveOperationLock = ({ children }) => {
  const isLocked = useSelector(selectExclusiveOperation) !== null;

  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') {
      return undefined;
    }
    // The newest listener runs first, so the navigator's never does.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => true,
    );
    return () => subscription.remove();
  }, [isLocked]);

  return <InputLockContext value={isLocked}>{children}</InputLockContext>;
};

export default ExclusiveOperationLock;
