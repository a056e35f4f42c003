import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { TEXT_VARIANTS } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinLabelParts } from '../../utils/text';
import { useGameTextScale } from '../common/useGameTextScale';

const TITLE_FONT_SIZE = 28;

/**
 * `announcement` tells a screen reader what the board shows. A `hint` replaces
 * `detail`. The title takes the focus when `focusKey` changes.
 */
const TurnPrompt = ({ title, detail, announcement, hint, focusKey }) => {
  const { textScale } = useAppearance();
  const maxScale = useGameTextScale();
  const titleRef = useAccessibilityFocus(focusKey);
  const titleFontSize = Math.min(
    TITLE_FONT_SIZE * textScale,
    TEXT_VARIANTS.heading.fontSize * maxScale,
  );

  useAnnouncement(hint ?? announcement);

  return (
    <View className="items-center">
      {/* Moving the focus can interrupt an announcement, so the label repeats it.
          It is on a view because iOS caches the label of unchanged text. */}
      <View
        ref={titleRef}
        accessible
        role="heading"
        aria-label={joinLabelParts(title, announcement)}
        className="self-stretch"
      >
        <AppText
          variant="title"
          maxScale={titleFontSize / TEXT_VARIANTS.title.fontSize}
          className="text-center"
        >
          {title}
        </AppText>
      </View>
      <AppText
        color={hint ? 'on-piece' : 'foreground-muted'}
        maxScale={maxScale}
        className={`text-center ${hint ? 'overflow-hidden rounded-xl bg-piece-chosen px-2' : ''}`}
      >
        {hint ?? detail}
      </AppText>
    </View>
  );
};

export default memo(TurnPrompt);
