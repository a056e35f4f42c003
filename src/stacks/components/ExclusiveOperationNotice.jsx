import { ActivityIndicator, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import ContentColumn from '../../components/ContentColumn';
import { useAppearance } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectExclusiveOperation } from '../../store/exclusiveOperationSlice';

// The other exclusive operations cover the tab bar and show their own progress.
const MESSAGES_BY_OPERATION_NAME = {
  sharePdf: 'Please wait while your PDF is made.',
};

/** Says why the tabs and the screen above them are disabled. */
const ExclusiveOperationNotice = () => {
  const { colors } = useAppearance();
  const operationName = useSelector(selectExclusiveOperation);
  const message = MESSAGES_BY_OPERATION_NAME[operationName];

  useAnnouncement(message);

  return (
    message && (
      <ContentColumn className="pt-1.5">
        <View className="flex-row items-center gap-3.5 rounded-3xl border-2 border-blue bg-blue-tint px-4 py-3">
          <ActivityIndicator aria-hidden color={colors.blue} />
          <AppText variant="notice" color="blue" className="flex-1">
            {message}
          </AppText>
        </View>
      </ContentColumn>
    )
  );
};

export default ExclusiveOperationNotice;
