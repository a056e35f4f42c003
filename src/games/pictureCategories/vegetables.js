import Pepper from 'fluentui-emoji/icons/flat/bell-pepper.svg';
import Broccoli from 'fluentui-emoji/icons/flat/broccoli.svg';
import Carrot from 'fluentui-emoji/icons/flat/carrot.svg';
import Corn from 'fluentui-emoji/icons/flat/ear-of-corn.svg';
import Eggplant from 'fluentui-emoji/icons/flat/eggplant.svg';
import Pumpkin from 'fluentui-emoji/icons/flat/jack-o-lantern.svg';
import Lettuce from 'fluentui-emoji/icons/flat/leafy-green.svg';
import Onion from 'fluentui-emoji/icons/flat/onion.svg';
import Peas from 'fluentui-emoji/icons/flat/pea-pod.svg';
import Potato from 'fluentui-emoji/icons/flat/potato.svg';

export default {
  Broccoli,
  Carrot,
  Corn,
  Eggplant,
  Lettuce,
  Onion,
  Peas,
  Pepper,
  Potato,
  Pumpkin,
};
