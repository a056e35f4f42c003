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

/** `position` is `{ label, index, count }`, in a session or among the rounds. */
const GameHeader = ({ gameName, position, action, onAction }) => {
  const { isShortScreen, isStacked } = useAppearance();
  const maxScale = useGameTextScale();
  const hasName = Boolean(gameName) && !isShortScreen && !isStacked;

  return (
    <View className="gap-3.5">
      <View className="flex-row items-center gap-2">
        {position && (
          <View className="flex-1">
            <AppText variant="button" maxScale={maxScale}>
              {hasName ? gameName : position.label}
            </AppText>
            {hasName && (
              <DetailText maxScale={maxScale}>{position.label}</DetailText>
            )}
          </View>
        )}
        <Button
          label={action}
          icon={ICONS_BY_ACTION[action]}
          variant="raised"
          isSmall
          maxScale={maxScale}
          onPress={onAction}
        />
      </View>
      {position && !isShortScreen && (
        <View className="flex-row gap-1.5">
          {createRange(position.count).map(index => (
            <View
              key={index}
              className={`h-2 flex-1 rounded-full ${index <= position.index ? 'bg-primary' : 'bg-track'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export default memo(GameHeader);
