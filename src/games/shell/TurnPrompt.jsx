import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinLabelParts } from '../../utils/text';
import { useGameTextScale } from '../common/useGameTextScale';

/** `announcement` tells a screen reader what the board shows. */
const TurnPrompt = ({ phase, title, detail, announcement }) => {
  const maxScale = useGameTextScale();
  const titleRef = useAccessibilityFocus(phase);

  useAnnouncement(announcement);

  return (
    <View>
      {/* Moving the focus can cut an announcement off, so the label repeats it.
          It is on a view because iOS caches the label of unchanged text. */}
      <View
        ref={titleRef}
        accessible
        role="heading"
        aria-label={joinLabelParts(title, announcement)}
      >
        <AppText variant="heading" maxScale={maxScale} className="text-center">
          {title}
        </AppText>
      </View>
      <AppText
        color={phase === 'feedback' ? 'primary' : 'foreground-muted'}
        weight={phase === 'feedback' ? 'semibold' : 'regular'}
        maxScale={maxScale}
        className="text-center"
      >
        {detail}
      </AppText>
    </View>
  );
};

export default TurnPrompt;
