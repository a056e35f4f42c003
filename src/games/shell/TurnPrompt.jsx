import { View } from 'react-native';
import AppText from '../../components/AppText';
import Heading from '../../components/Heading';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinLabelParts } from '../../utils/text';
import { useGameTextScale } from './useGameTextScale';

/** `announcement` tells a screen reader what the board shows. */
const TurnPrompt = ({ phase, title, detail, announcement }) => {
  const maxScale = useGameTextScale();
  const titleRef = useAccessibilityFocus(phase);

  useAnnouncement(announcement);

  return (
    <View>
      {/* Moving the focus can cut an announcement off, so the label repeats it. */}
      <Heading
        ref={titleRef}
        aria-label={joinLabelParts(title, announcement)}
        maxScale={maxScale}
        className="text-center"
      >
        {title}
      </Heading>
      <AppText
        color="foreground-muted"
        maxScale={maxScale}
        className="text-center"
      >
        {detail}
      </AppText>
    </View>
  );
};

export default TurnPrompt;
