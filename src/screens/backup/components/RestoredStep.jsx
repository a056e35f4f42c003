import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { ROUTES } from '../../../constants/routes';
import { RESTORE_NOTICES } from '../restoreNotices';
import NoticeScreen from './NoticeScreen';

const RestoredStep = ({ title, disablesReminder }) => {
  const navigation = useNavigation();
  const { key, name } = useRoute();

  // With new tabs below this screen, its button, Android's back and the iOS
  // swipe all open Today. The unchanged route key keeps this screen mounted.
  useEffect(() => {
    navigation.reset({
      index: 1,
      routes: [{ name: ROUTES.TABS }, { key, name }],
    });
  }, [navigation, key, name]);

  return (
    <NoticeScreen
      title={title}
      notice={
        disablesReminder
          ? RESTORE_NOTICES.restoredWithoutReminder
          : RESTORE_NOTICES.restored
      }
      onPress={navigation.goBack}
    />
  );
};

export default RestoredStep;
