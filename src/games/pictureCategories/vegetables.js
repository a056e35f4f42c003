import Beans from 'fluentui-emoji/icons/flat/beans.svg';
import Broccoli from 'fluentui-emoji/icons/flat/broccoli.svg';
import Carrot from 'fluentui-emoji/icons/flat/carrot.svg';
import Corn from 'fluentui-emoji/icons/flat/ear-of-corn.svg';
import Garlic from 'fluentui-emoji/icons/flat/garlic.svg';
import Lettuce from 'fluentui-emoji/icons/flat/leafy-green.svg';
import Onion from 'fluentui-emoji/icons/flat/onion.svg';
import Peas from 'fluentui-emoji/icons/flat/pea-pod.svg';
import Potato from 'fluentui-emoji/icons/flat/potato.svg';
import Yam from 'fluentui-emoji/icons/flat/roasted-sweet-potato.svg';

export default {
  name: 'Vegetables',
  items: [
    { name: 'Beans', picture: Beans },
    { name: 'Broccoli', picture: Broccoli },
    { name: 'Carrot', picture: Carrot },
    { name: 'Corn', picture: Corn },
    { name: 'Garlic', picture: Garlic },
    { name: 'Lettuce', picture: Lettuce },
    { name: 'Onion', picture: Onion },
    { name: 'Peas', picture: Peas },
    { name: 'Potato', picture: Potato },
    { name: 'Yam', picture: Yam },
  ],
};
