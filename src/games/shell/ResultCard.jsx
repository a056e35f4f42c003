import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Heading from '../../components/Heading';
import Icon from '../../components/Icon';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useVoiceGuidance } from '../../hooks/useVoiceGuidance';
import { joinLabelParts } from '../../utils/text';
import MarkRow from '../common/MarkRow';
import Piece from '../common/Piece';
import { describeResult } from './describeResult';

/** `bestSpan` is `null` unless this game set a new best. */
const ResultCard = ({ game, marks, bestSpan }) => {
  const titleRef = useAccessibilityFocus();
  const { title, detail, note, bestText } = describeResult(
    game,
    marks,
    bestSpan,
  );

  useVoiceGuidance(joinLabelParts(title, detail, note, bestText));

  return (
    <Piece className="items-center gap-4 px-4 py-5">
      <View className="self-stretch">
        <Heading
          ref={titleRef}
          variant="title"
          color="on-piece"
          className="text-center"
        >
          {title}
        </Heading>
        <AppText color="on-piece-muted" className="text-center">
          {detail}
        </AppText>
      </View>
      {marks.includes(true) && (
        <MarkRow marks={marks} color="piece-accent" markColor="piece" />
      )}
      {note && (
        <AppText weight="bold" color="on-piece" className="text-center">
          {note}
        </AppText>
      )}
      {bestText && (
        <View className="max-w-full flex-row items-center gap-2 rounded-3xl bg-piece-chosen px-3.5 py-1.5">
          <Icon icon={faStar} color="on-piece" size={18} />
          <AppText
            variant="detail"
            weight="bold"
            color="on-piece"
            className="shrink"
          >
            {bestText}
          </AppText>
        </View>
      )}
    </Piece>
  );
};

export default ResultCard;
