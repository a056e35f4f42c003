import Daisy from 'fluentui-emoji/icons/flat/blossom.svg';
import Cactus from 'fluentui-emoji/icons/flat/cactus.svg';
import Oak from 'fluentui-emoji/icons/flat/deciduous-tree.svg';
import Pine from 'fluentui-emoji/icons/flat/evergreen-tree.svg';
import RedLeaf from 'fluentui-emoji/icons/flat/maple-leaf.svg';
import Palm from 'fluentui-emoji/icons/flat/palm-tree.svg';
import Rose from 'fluentui-emoji/icons/flat/rose.svg';
import Seedling from 'fluentui-emoji/icons/flat/seedling.svg';
import Sunflower from 'fluentui-emoji/icons/flat/sunflower.svg';
import Tulip from 'fluentui-emoji/icons/flat/tulip.svg';
import Log from 'fluentui-emoji/icons/flat/wood.svg';

export default {
  Cactus,
  Daisy,
  Log,
  Oak,
  Palm,
  Pine,
  'Red leaf': RedLeaf,
  Rose,
  Seedling,
  Sunflower,
  Tulip,
};
