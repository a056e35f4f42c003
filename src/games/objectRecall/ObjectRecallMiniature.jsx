import Key from 'fluentui-emoji/icons/flat/key.svg';
import ChoiceMiniature from '../common/ChoiceMiniature';

const ObjectRecallMiniature = () => (
  <ChoiceMiniature picture={Key} correctText="Drawer" otherText="Shelf" />
);

export default ObjectRecallMiniature;
