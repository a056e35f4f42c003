import Bear from 'fluentui-emoji/icons/flat/bear.svg';
import Beaver from 'fluentui-emoji/icons/flat/beaver.svg';
import Chipmunk from 'fluentui-emoji/icons/flat/chipmunk.svg';
import Deer from 'fluentui-emoji/icons/flat/deer.svg';
import Fox from 'fluentui-emoji/icons/flat/fox.svg';
import Rabbit from 'fluentui-emoji/icons/flat/rabbit.svg';
import Skunk from 'fluentui-emoji/icons/flat/skunk.svg';
import Wolf from 'fluentui-emoji/icons/flat/wolf.svg';

export default {
  Bear,
  Beaver,
  Chipmunk,
  Deer,
  Fox,
  Rabbit,
  Skunk,
  Wolf,
};
