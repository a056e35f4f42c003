import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import SessionLengthChoice from '../../components/SessionLengthChoice';
import { useOperation } from '../../hooks/useOperation';
import { updateSettings } from '../../operations/settings';
import { selectSettings } from '../../store/settingsSlice';
import AboutSection from './components/AboutSection';
import BackupSection from './components/BackupSection';
import ComfortSection from './components/ComfortSection';
import DeleteAllDataButton from './components/DeleteAllDataButton';
import ReminderSection from './components/ReminderSection';
import TextSizeSection from './components/TextSizeSection';

// As tall as the largest title, so that the text size options below never move.
const HEADER = (
  <View className="min-h-[60px]">
    <ScreenHeader title="Settings" />
  </View>
);

const Settings = () => {
  const settings = useSelector(selectSettings);
  const [saveSettings] = useOperation(updateSettings);

  return (
    <Screen header={HEADER}>
      <TextSizeSection
        value={settings.textScale}
        onChange={textScale => saveSettings({ textScale })}
      />
      <ComfortSection settings={settings} onChange={saveSettings} />
      <SectionHeader title="Each day" />
      <ReminderSection settings={settings} />
      <Card className="gap-3 p-4">
        <Heading variant="body">Daily session length</Heading>
        <SessionLengthChoice
          value={settings.defaultLengthMin}
          onChange={defaultLengthMin => saveSettings({ defaultLengthMin })}
        />
      </Card>
      <BackupSection lastBackupDate={settings.lastBackupDate} />
      <AboutSection />
      <DeleteAllDataButton />
    </Screen>
  );
};

export default Settings;
