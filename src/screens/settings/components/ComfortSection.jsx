import { useNavigation } from '@react-navigation/native';
import InlineNotice from '../../../components/InlineNotice';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';

const ComfortSection = ({ settings, onChange }) => {
  const navigation = useNavigation();
  const { isScreenReaderEnabled } = useAppearance();

  const handleSimplifiedChange = simplified => {
    if (simplified) {
      // The Settings tab is about to go, so this screen reopens above Today.
      navigation.navigate(ROUTES.TODAY_TAB, {
        screen: ROUTES.SETTINGS,
        initial: false,
      });
    }
    onChange({ simplified });
  };

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="High contrast"
          value={settings.highContrast}
          onChange={highContrast => onChange({ highContrast })}
        />
        <SwitchRow
          title="Gentle pace"
          detail="More time to look"
          value={settings.gentlePace}
          onChange={gentlePace => onChange({ gentlePace })}
        />
        <SwitchRow
          title="Simplified layout"
          detail="Only three tabs"
          value={settings.simplified}
          onChange={handleSimplifiedChange}
        />
        <SwitchRow
          title="Voice guidance"
          detail="Uses the screen reader"
          value={settings.voiceGuidance}
          onChange={voiceGuidance => onChange({ voiceGuidance })}
        />
      </RowGroup>
      {settings.voiceGuidance && !isScreenReaderEnabled && (
        <InlineNotice message="Voice guidance is silent until you turn on VoiceOver or TalkBack in your phone's settings." />
      )}
    </>
  );
};

export default ComfortSection;
