import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useAccessibilityFocus } from '../hooks/useAccessibilityFocus';
import AppModal from './AppModal';
import AppText from './AppText';
import Card from './Card';
import Decoration from './Decoration';
import { FadeIn } from './FadeIn';
import Heading from './Heading';
import Screen from './Screen';
import Tile from './Tile';

/**
 * A scrolling dialog, open while mounted. A press outside it does nothing, so an
 * unintended touch cannot dismiss it. For a second step, change the props of the
 * same element: iOS cannot present a modal while it dismisses another.
 */
const Dialog = ({ title, message, icon, accent, onClose, children }) => {
  const { isStacked } = useAppearance();
  const titleRef = useAccessibilityFocus(title);

  return (
    <AppModal label={title} className="bg-scrim" onClose={onClose}>
      <Screen key={title} hasMoreButton className="justify-center">
        <FadeIn>
          <Card className={`gap-3.5 ${isStacked ? 'p-4' : 'p-5'}`}>
            <View className="items-center gap-3 pb-1">
              {icon && (
                <Decoration>
                  <Tile icon={icon} accent={accent} size={76} isRound />
                </Decoration>
              )}
              <Heading ref={titleRef} className="text-center">
                {title}
              </Heading>
              {message && (
                <AppText
                  color="foreground-muted"
                  variant="paragraph"
                  className="text-center"
                >
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </Card>
        </FadeIn>
      </Screen>
    </AppModal>
  );
};

export default Dialog;
