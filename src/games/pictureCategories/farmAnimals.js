import Chick from 'fluentui-emoji/icons/flat/baby-chick.svg';
import Hen from 'fluentui-emoji/icons/flat/chicken.svg';
import Cow from 'fluentui-emoji/icons/flat/cow.svg';
import Sheep from 'fluentui-emoji/icons/flat/ewe.svg';
import Goat from 'fluentui-emoji/icons/flat/goat.svg';
import Horse from 'fluentui-emoji/icons/flat/horse.svg';
import Pig from 'fluentui-emoji/icons/flat/pig.svg';
import Rooster from 'fluentui-emoji/icons/flat/rooster.svg';
import Turkey from 'fluentui-emoji/icons/flat/turkey.svg';

export default {
  Chick,
  Cow,
  Goat,
  Hen,
  Horse,
  Pig,
  Rooster,
  Sheep,
  Turkey,
};
