import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import People from '../../../../assets/images/tools/people.svg';
import ListRow from '../../../components/ListRow';
import Picture from '../../../components/Picture';
import { ROUTES } from '../../../constants/routes';
import { formatSetupProgress, listSetupSteps } from '../../../domain/setup';
import { useCardEdgeStyle } from '../../../hooks/useCardEdgeStyle';
import { selectSettings } from '../../../store/settingsSlice';

const SetupCard = ({ setupCounts }) => {
  const navigation = useNavigation();
  const edgeStyle = useCardEdgeStyle();
  const { lastBackupDate, setupHidden } = useSelector(selectSettings);
  const steps = listSetupSteps(setupCounts, lastBackupDate);

  if (setupHidden || steps.every(step => step.isDone)) {
    return null;
  }
  return (
    <View className="rounded-3xl bg-primary-tint" style={edgeStyle}>
      <ListRow
        title="Make it yours"
        detail={formatSetupProgress(steps)}
        leading={<Picture source={People} size={64} />}
        onPress={() => navigation.navigate(ROUTES.SETUP)}
      />
    </View>
  );
};

export default SetupCard;
