import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import DetailText from '../../components/DetailText';
import { useAppearance } from '../../context/AppearanceContext';
import { createRange } from '../../utils/arrays';
import { useGameTextScale } from '../common/useGameTextScale';

const ICONS_BY_ACTION = { Back: faArrowLeft, Pause: faPause, Stop: faXmark };

// The width of the longest game name beside the button, at text scale 1.
const NAMED_HEADER_WIDTH = 335;

/**
 * `label`, `index` and `count` give the position in a session or among the
 * rounds. `gameName` appears where it fits on one line.
 */
const GameHeader = ({ gameName, label, index, count, action, onAction }) => {
  const { isShortScreen, contentWidth, textScale } = useAppearance();
  const maxScale = useGameTextScale();
  const hasName =
    Boolean(gameName) && contentWidth >= NAMED_HEADER_WIDTH * textScale;

  return (
    <View className="gap-3.5">
      <View className="flex-row items-center gap-2">
        {label && (
          <View className="flex-1">
            <AppText variant="button" maxScale={maxScale}>
              {hasName ? gameName : label}
            </AppText>
            {hasName && <DetailText>{label}</DetailText>}
          </View>
        )}
        <Button
          label={action}
          icon={ICONS_BY_ACTION[action]}
          variant="outlined"
          isSmall
          maxScale={maxScale}
          onPress={onAction}
        />
      </View>
      {label && !isShortScreen && (
        <View className="flex-row gap-1.5">
          {createRange(count).map(segmentIndex => (
            <View
              key={segmentIndex}
              className={`h-2 flex-1 rounded-full ${segmentIndex <= index ? 'bg-primary' : 'bg-track'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default memo(GameHeader);
