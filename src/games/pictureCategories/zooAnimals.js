import Camel from 'fluentui-emoji/icons/flat/camel.svg';
import Elephant from 'fluentui-emoji/icons/flat/elephant.svg';
import Giraffe from 'fluentui-emoji/icons/flat/giraffe.svg';
import Lion from 'fluentui-emoji/icons/flat/lion.svg';
import Monkey from 'fluentui-emoji/icons/flat/monkey.svg';
import Panda from 'fluentui-emoji/icons/flat/panda.svg';
import Rhino from 'fluentui-emoji/icons/flat/rhinoceros.svg';
import Snake from 'fluentui-emoji/icons/flat/snake.svg';
import Tiger from 'fluentui-emoji/icons/flat/tiger.svg';

export default {
  Camel,
  Elephant,
  Giraffe,
  Lion,
  Monkey,
  Panda,
  Rhino,
  Snake,
  Tiger,
};
