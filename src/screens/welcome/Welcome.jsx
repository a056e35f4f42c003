import { View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DetailText from '../../components/DetailText';
import Porch from '../../components/Porch';
import PorchPlants from '../../components/PorchPlants';
import Screen from '../../components/Screen';
import SessionLengthChoice from '../../components/SessionLengthChoice';
import SwitchRow from '../../components/SwitchRow';
import { ROUTES } from '../../constants/routes';
import { TEXT_SCALES } from '../../constants/settings';
import { MEDICAL_STATEMENT } from '../../constants/text';
import { useAppearance } from '../../context/AppearanceContext';
import { isPorchVisible } from '../../domain/porch';
import { useOperation } from '../../hooks/useOperation';
import { updateSettings } from '../../operations/settings';
import { selectSettings } from '../../store/settingsSlice';
import WelcomeTitle from './WelcomeTitle';

const BLOOMS = ['rose', 'daisy', 'hydrangea', 'daffodil'].map(kind => ({
  kind,
}));

const Welcome = ({ navigation }) => {
  const appearance = useAppearance();
  const { defaultLengthMin, textScale } = useSelector(selectSettings);
  const [saveSettings] = useOperation(updateSettings);
  // What is above "Larger text" ignores that setting, so the switch never moves.
  const { systemTextScale, isLargeScreen } = appearance;
  const hasPorch = isPorchVisible({
    ...appearance,
    textScale: systemTextScale,
  });

  const handleTextSizeChange = isLarge =>
    saveSettings({
      textScale: isLarge ? TEXT_SCALES.large : TEXT_SCALES.standard,
    });

  const title = (
    <WelcomeTitle maxScale={Math.min(systemTextScale, TEXT_SCALES.large)} />
  );
  const porch = hasPorch && (
    <Porch plants={<PorchPlants plants={BLOOMS} />} isTextWide>
      <View className={isLargeScreen ? 'pb-28 pt-20' : 'pb-3'}>{title}</View>
    </Porch>
  );

  return (
    <Screen
      banner={porch}
      footer={
        <Button
          label="Start"
          onPress={() => saveSettings({ onboarded: true })}
        />
      }
      hasMoreButton
    >
      {!hasPorch && title}
      <Card>
        <SwitchRow
          title="Larger text"
          canStack={false}
          value={textScale > TEXT_SCALES.standard}
          onChange={handleTextSizeChange}
        />
        <View className="gap-2.5 px-4 pb-4">
          <AppText weight="bold">How long each day?</AppText>
          <SessionLengthChoice
            value={defaultLengthMin}
            onChange={lengthMin =>
              saveSettings({ defaultLengthMin: lengthMin })
            }
          />
          <DetailText className="pt-1">{MEDICAL_STATEMENT}</DetailText>
        </View>
      </Card>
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
