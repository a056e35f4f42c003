import AppText from '../../../components/AppText';
import InlineNotice from '../../../components/InlineNotice';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import SwitchRow from '../../../components/SwitchRow';
import { useAppearance } from '../../../context/AppearanceContext';
import { useServices } from '../../../context/ServicesContext';
import { useRevealOnAppear } from '../../../hooks/useRevealOnAppear';

const ComfortSection = ({ settings, onChange }) => {
  const { isScreenReaderEnabled } = useAppearance();
  const { accessibility } = useServices();
  const isGuidanceSilent = settings.voiceGuidance && !isScreenReaderEnabled;
  const hintRef = useRevealOnAppear(isGuidanceSilent);

  return (
    <>
      <SectionHeader title="Comfort" />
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
          detail={
            settings.simplified
              ? 'Find Settings at the end of Today'
              : 'Only three tabs'
          }
          value={settings.simplified}
          onChange={simplified => onChange({ simplified })}
        />
        <SwitchRow
          title="Voice guidance"
          detail="Uses the screen reader"
          value={settings.voiceGuidance}
          onChange={voiceGuidance => onChange({ voiceGuidance })}
        />
      </RowGroup>
      {isGuidanceSilent && (
        <InlineNotice
          ref={hintRef}
          message={`Voice guidance is silent until you turn on ${accessibility.screenReaderName} in your phone's settings.`}
        >
          <AppText>
            A screen reader changes how you tap your whole phone: one tap reads
            an item aloud, and two quick taps press it. You may want someone
            with you the first time.
          </AppText>
        </InlineNotice>
      )}
    </>
  );
};

export default ComfortSection;
