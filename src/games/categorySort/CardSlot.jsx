import { View } from 'react-native';
import CheckMark from '../common/CheckMark';

/** The recess that a dragged or sorted card uncovers. */
const CardSlot = ({ frame, isChecked }) => (
  <View className="absolute p-2" style={frame}>
    <View className="grow items-center justify-center rounded-3xl bg-surface">
      {isChecked && (
        <CheckMark
          size={frame.height * 0.4}
          color="primary"
          markColor="on-primary"
        />
      )}
    </View>
  </View>
);

export default CardSlot;
