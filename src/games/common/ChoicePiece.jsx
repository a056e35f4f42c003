import { memo } from 'react';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import { joinLabelParts } from '../../utils/text';
import CheckBadge from './CheckBadge';
import { usePieceStyle } from './usePieceStyle';

// From this height on, a caption has room to grow with the text size.
const TALL_HEIGHT = 100;

/**
 * A text answer that calls `onPress(value)`. Neither `isChecked` nor `caption`
 * changes its size, so feedback moves nothing.
 */
const ChoicePiece = ({
  text,
  value,
  tone,
  isChecked = false,
  caption,
  label = joinLabelParts(text, caption),
  role,
  disabled,
  width,
  minHeight = 64,
  textVariant = 'button',
  maxScale,
  onPress,
}) => {
  const pieceStyle = usePieceStyle(tone);

  return (
    <AppPressable
      label={label}
      role={role}
      aria-checked={role === 'checkbox' ? isChecked : undefined}
      disabled={disabled}
      minHeight={minHeight}
      className={`items-center justify-center ${width ? 'px-1' : 'px-3'} ${caption ? '' : 'py-[9px]'}`}
      style={{ ...pieceStyle, width }}
      onPress={() => onPress(value)}
    >
      {caption && (
        <AppText
          variant="detail"
          color="on-piece-muted"
          maxScale={minHeight >= TALL_HEIGHT ? 1.4 : 1}
          className="-mb-[5px]"
        >
          {caption}
        </AppText>
      )}
      <AppText
        variant={textVariant}
        color="on-piece"
        maxScale={maxScale}
        className="text-center"
      >
        {text}
      </AppText>
      {isChecked && <CheckBadge />}
    </AppPressable>
  );
};

export default memo(ChoicePiece);
