import Apple from 'fluentui-emoji/icons/flat/red-apple.svg';
import ChoiceMiniature from '../common/ChoiceMiniature';

const CategorySortMiniature = () => (
  <ChoiceMiniature picture={Apple} correctText="Fruit" otherText="Clothes" />
);

export default CategorySortMiniature;
