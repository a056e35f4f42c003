import { faDeleteLeft } from '@fortawesome/free-solid-svg-icons/faDeleteLeft';
import { memo } from 'react';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Grid from '../../components/Grid';
import Icon from '../../components/Icon';
import { useAppearance } from '../../context/AppearanceContext';
import { UNDO } from './rules';

const Keypad = ({ onInput }) => {
  const { isShortScreen } = useAppearance();
  const keyProps = {
    minHeight: isShortScreen ? 56 : 76,
    className:
      'grow items-center justify-center rounded-[20px] border-2 border-outline bg-surface',
  };

  const renderDigitKey = digit => (
    <AppPressable
      key={digit}
      label={String(digit)}
      onPress={() => onInput(digit)}
      {...keyProps}
    >
      <AppText variant="title" maxScale={1.25}>
        {digit}
      </AppText>
    </AppPressable>
  );

  const undoKey = (
    <AppPressable
      key={UNDO}
      label="Undo"
      onPress={() => onInput(UNDO)}
      {...keyProps}
    >
      <Icon icon={faDeleteLeft} size={22} />
      <AppText variant="detail" weight="bold" maxScale={1.25}>
        Undo
      </AppText>
    </AppPressable>
  );

  return (
    <Grid columnCount={3} gap={isShortScreen ? 6 : 12}>
      {[
        ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map(renderDigitKey),
        null,
        renderDigitKey(0),
        undoKey,
      ]}
    </Grid>
  );
};

export default memo(Keypad);
