import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Logo from '../../../assets/images/logo.svg';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DetailText from '../../components/DetailText';
import Heading from '../../components/Heading';
import Picture from '../../components/Picture';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SessionLengthChoice from '../../components/SessionLengthChoice';
import SwitchRow from '../../components/SwitchRow';
import { ROUTES } from '../../constants/routes';
import { TEXT_SCALES } from '../../constants/settings';
import { MEDICAL_STATEMENT } from '../../constants/text';
import { useOperation } from '../../hooks/useOperation';
import { updateSettings } from '../../operations/settings';
import { selectSettings } from '../../store/settingsSlice';

const Welcome = () => {
  const navigation = useNavigation();
  const { defaultLengthMin, textScale } = useSelector(selectSettings);
  const [saveSettings] = useOperation(updateSettings);

  return (
    <Screen
      className="justify-center"
      footer={
        <Button
          label="Start"
          onPress={() => saveSettings({ onboarded: true })}
        />
      }
    >
      <View className="items-center gap-2">
        <Picture source={Logo} size={96} />
        <Heading variant="title" className="text-center">
          {'Welcome to\nMemory Porch'}
        </Heading>
        <AppText color="foreground-muted" className="text-center">
          {'Gentle games and memory aids.\nEverything stays on this phone.'}
        </AppText>
      </View>
      <RowGroup>
        <View className="gap-3 p-4">
          <AppText weight="bold">How long each day?</AppText>
          <SessionLengthChoice
            value={defaultLengthMin}
            onChange={lengthMin =>
              saveSettings({ defaultLengthMin: lengthMin })
            }
          />
        </View>
        <SwitchRow
          title="Larger text"
          value={textScale > TEXT_SCALES.standard}
          onChange={isLarge =>
            saveSettings({
              textScale: isLarge ? TEXT_SCALES.large : TEXT_SCALES.standard,
            })
          }
        />
        <DetailText className="p-4">{MEDICAL_STATEMENT}</DetailText>
      </RowGroup>
      <Button
        label="Restore a backup"
        variant="link"
        isSmall
        onPress={() => navigation.navigate(ROUTES.RESTORE_BACKUP)}
      />
    </Screen>
  );
};

export default Welcome;
