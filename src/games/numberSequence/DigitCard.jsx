import { View } from 'react-native';
import AppText from '../../components/AppText';
import { FadeIn } from '../../components/FadeIn';
import Piece from '../common/Piece';

/** Covers its parent with `digit`, or with an empty card for `null`. */
const DigitCard = ({ digit }) => (
  <View aria-hidden className="absolute inset-0 items-center justify-center">
    <Piece className="h-full max-h-80 w-60 p-3">
      <View className="flex-1 items-center justify-center rounded-xl border-2 border-piece-accent">
        <FadeIn key={digit}>
          <AppText variant="digit" color="piece-accent">
            {digit}
          </AppText>
        </FadeIn>
      </View>
    </Piece>
  </View>
);

export default DigitCard;
