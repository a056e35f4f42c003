import Sunflower from 'fluentui-emoji/icons/flat/sunflower.svg';
import { StyleSheet, View } from 'react-native';
import CardBack from './CardBack';
import CardFace from './CardFace';

const CARD_SIZE = 84;

const styles = StyleSheet.create({
  leftCard: { transform: [{ translateY: 8 }, { rotate: '-8deg' }] },
  rightCard: { transform: [{ translateY: 8 }, { rotate: '8deg' }] },
});

const MemoryMatchMiniature = () => (
  <View className="flex-row gap-2 pb-2">
    <View style={styles.leftCard}>
      <CardFace picture={Sunflower} size={CARD_SIZE} />
    </View>
    <CardBack size={CARD_SIZE} />
    <View style={styles.rightCard}>
      <CardFace picture={Sunflower} size={CARD_SIZE} />
    </View>
  </View>
);

export default MemoryMatchMiniature;
