import Ant from 'fluentui-emoji/icons/flat/ant.svg';
import Butterfly from 'fluentui-emoji/icons/flat/butterfly.svg';
import Frog from 'fluentui-emoji/icons/flat/frog.svg';
import Bee from 'fluentui-emoji/icons/flat/honeybee.svg';
import Ladybug from 'fluentui-emoji/icons/flat/lady-beetle.svg';
import Lizard from 'fluentui-emoji/icons/flat/lizard.svg';
import Snail from 'fluentui-emoji/icons/flat/snail.svg';
import Turtle from 'fluentui-emoji/icons/flat/turtle.svg';

export default {
  Ant,
  Bee,
  Butterfly,
  Frog,
  Ladybug,
  Lizard,
  Snail,
  Turtle,
};
