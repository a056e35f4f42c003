import Cardinal from 'fluentui-emoji/icons/flat/bird.svg';
import Crow from 'fluentui-emoji/icons/flat/blackbird.svg';
import Duck from 'fluentui-emoji/icons/flat/duck.svg';
import Eagle from 'fluentui-emoji/icons/flat/eagle.svg';
import Flamingo from 'fluentui-emoji/icons/flat/flamingo.svg';
import Owl from 'fluentui-emoji/icons/flat/owl.svg';
import Parrot from 'fluentui-emoji/icons/flat/parrot.svg';
import Penguin from 'fluentui-emoji/icons/flat/penguin.svg';
import Swan from 'fluentui-emoji/icons/flat/swan.svg';

export default {
  Cardinal,
  Crow,
  Duck,
  Eagle,
  Flamingo,
  Owl,
  Parrot,
  Penguin,
  Swan,
};
