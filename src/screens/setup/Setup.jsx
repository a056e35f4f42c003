import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Health from '../../../assets/images/tools/health.svg';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Picture from '../../components/Picture';
import ProgressBar from '../../components/ProgressBar';
import QueryError from '../../components/QueryError';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { ROUTES } from '../../constants/routes';
import { countSetupRecords } from '../../database/setupCounts';
import {
  countDoneSteps,
  formatSetupProgress,
  listSetupSteps,
} from '../../domain/setup';
import { useQuery } from '../../hooks/useQuery';
import { selectSettings } from '../../store/settingsSlice';
import HideSetupButton from './HideSetupButton';
import SetupStepRow from './SetupStepRow';

const Setup = ({ navigation }) => {
  const { lastBackupDate } = useSelector(selectSettings);
  const { data: setupCounts, error, retry } = useQuery(countSetupRecords);
  const steps = setupCounts && listSetupSteps(setupCounts, lastBackupDate);

  return (
    <Screen header={<ScreenHeader title="Make it yours" />}>
      {error && <QueryError onRetry={retry} />}
      {steps && (
        <>
          <RowGroup>
            <View className="gap-2 p-4">
              <AppText weight="bold">{formatSetupProgress(steps)}</AppText>
              <ProgressBar fraction={countDoneSteps(steps) / steps.length} />
            </View>
            {steps.map(step => (
              <SetupStepRow key={step.id} step={step} />
            ))}
          </RowGroup>
          <Card>
            <ListRow
              title="Any medications?"
              detail="Add them to check off each dose on Today"
              leading={<Picture source={Health} size={52} />}
              onPress={() =>
                navigation.navigate(ROUTES.HEALTH, { section: 'medications' })
              }
            />
          </Card>
          <HideSetupButton />
        </>
      )}
    </Screen>
  );
};

export default Setup;
