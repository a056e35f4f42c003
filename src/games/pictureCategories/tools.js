import Axe from 'fluentui-emoji/icons/flat/axe.svg';
import Saw from 'fluentui-emoji/icons/flat/carpentry-saw.svg';
import Clamp from 'fluentui-emoji/icons/flat/clamp.svg';
import Flashlight from 'fluentui-emoji/icons/flat/flashlight.svg';
import Hammer from 'fluentui-emoji/icons/flat/hammer.svg';
import Ladder from 'fluentui-emoji/icons/flat/ladder.svg';
import Screwdriver from 'fluentui-emoji/icons/flat/screwdriver.svg';
import Toolbox from 'fluentui-emoji/icons/flat/toolbox.svg';
import Wrench from 'fluentui-emoji/icons/flat/wrench.svg';

export default {
  Axe,
  Clamp,
  Flashlight,
  Hammer,
  Ladder,
  Saw,
  Screwdriver,
  Toolbox,
  Wrench,
};
