import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { useSelector } from 'react-redux';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import LinkRow from '../../components/LinkRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SessionLengthChoice from '../../components/SessionLengthChoice';
import { ROUTES } from '../../constants/routes';
import { useOperation } from '../../hooks/useOperation';
import { updateSettings } from '../../operations/settings';
import { selectSettings } from '../../store/settingsSlice';
import AboutSection from './components/AboutSection';
import BackupSection from './components/BackupSection';
import ComfortSection from './components/ComfortSection';
import DeleteAllDataButton from './components/DeleteAllDataButton';
import ReminderSection from './components/ReminderSection';
import TextSizeChoice from './components/TextSizeChoice';

const Settings = () => {
  const settings = useSelector(selectSettings);
  const [saveSettings] = useOperation(updateSettings);

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <Card className="gap-3 p-4">
        <Heading variant="body">Text size</Heading>
        <TextSizeChoice
          value={settings.textScale}
          onChange={textScale => saveSettings({ textScale })}
        />
      </Card>
      <ComfortSection settings={settings} onChange={saveSettings} />
      <ReminderSection settings={settings} />
      <Card className="gap-3 p-4">
        <Heading variant="body">Daily session length</Heading>
        <SessionLengthChoice
          value={settings.defaultLengthMin}
          onChange={defaultLengthMin => saveSettings({ defaultLengthMin })}
        />
      </Card>
      {settings.simplified && (
        <Card>
          <LinkRow
            title="Progress"
            icon={faChartSimple}
            route={ROUTES.PROGRESS}
          />
        </Card>
      )}
      <BackupSection lastBackupDate={settings.lastBackupDate} />
      <AboutSection />
      <DeleteAllDataButton />
    </Screen>
  );
};

export default Settings;
