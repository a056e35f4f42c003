import OldWoman from 'fluentui-emoji/icons/flat/old-woman-medium-light.svg';
import ChoiceMiniature from '../common/ChoiceMiniature';

const FacesAndNamesMiniature = () => (
  <ChoiceMiniature picture={OldWoman} correctText="Helen" otherText="Grace" />
);

export default FacesAndNamesMiniature;
