import { ActivityIndicator } from 'react-native';
import { TEXT_SCALES } from '../constants/settings';
import { TEXT_VARIANTS } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';
import { useCardEdgeStyle } from '../hooks/useCardEdgeStyle';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

const MAX_LABEL_SCALE = TEXT_VARIANTS.button.maxScale;

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: {
    className: 'border-2 border-primary bg-surface',
    color: 'primary',
  },
  danger: { className: 'border-2 border-danger bg-surface', color: 'danger' },
  tinted: { className: 'bg-primary-tint', color: 'primary' },
  outlined: {
    className: 'border-2 border-outline bg-surface',
    color: 'foreground',
  },
  raised: { className: 'bg-surface-raised', color: 'foreground' },
  floating: {
    className: 'border-2 border-surface bg-foreground',
    color: 'surface',
  },
  link: { className: '', color: 'primary' },
};

/**
 * A pill button. `accessibilityLabel` replaces `label` for the screen reader.
 * A busy button shows a spinner and ignores presses. `AppPressable` documents
 * `debounce`.
 */
const Button = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  debounce,
  maxScale = MAX_LABEL_SCALE,
  className = '',
  onPress,
}) => {
  const { colors, isDarkMode, isHighContrast, textScale } = useAppearance();
  const edgeStyle = useCardEdgeStyle();
  const { className: variantClassName, color } = VARIANTS[variant];
  const hasEdge =
    variant === 'raised' ||
    (variant === 'tinted' && isDarkMode) ||
    (['tinted', 'link'].includes(variant) && isHighContrast);
  // With larger text, a long label needs the icon's space.
  const hasIcon = icon && !isBusy && (isSmall || textScale < TEXT_SCALES.large);

  return (
    <AppPressable
      label={accessibilityLabel}
      isBusy={isBusy}
      debounce={debounce}
      onPress={onPress}
      minHeight={isSmall ? 56 : 64}
      className={`flex-row items-center justify-center gap-2 rounded-[36px] px-4 py-2 ${variantClassName} ${className}`}
      style={hasEdge ? edgeStyle : undefined}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {hasIcon && <Icon icon={icon} color={color} />}
      <AppText
        variant={isSmall ? 'body' : 'button'}
        weight="bold"
        maxScale={Math.min(maxScale, MAX_LABEL_SCALE)}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </AppPressable>
  );
};

export default Button;
