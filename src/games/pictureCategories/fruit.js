import Banana from 'fluentui-emoji/icons/flat/banana.svg';
import Cherries from 'fluentui-emoji/icons/flat/cherries.svg';
import Grapes from 'fluentui-emoji/icons/flat/grapes.svg';
import Lemon from 'fluentui-emoji/icons/flat/lemon.svg';
import Pear from 'fluentui-emoji/icons/flat/pear.svg';
import Pineapple from 'fluentui-emoji/icons/flat/pineapple.svg';
import Apple from 'fluentui-emoji/icons/flat/red-apple.svg';
import Strawberry from 'fluentui-emoji/icons/flat/strawberry.svg';
import Orange from 'fluentui-emoji/icons/flat/tangerine.svg';
import Watermelon from 'fluentui-emoji/icons/flat/watermelon.svg';

export default {
  Apple,
  Banana,
  Cherries,
  Grapes,
  Lemon,
  Orange,
  Pear,
  Pineapple,
  Strawberry,
  Watermelon,
};
