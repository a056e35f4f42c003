import Axe from 'fluentui-emoji/icons/flat/axe.svg';
import Saw from 'fluentui-emoji/icons/flat/carpentry-saw.svg';
import Clamp from 'fluentui-emoji/icons/flat/clamp.svg';
import Hammer from 'fluentui-emoji/icons/flat/hammer.svg';
import Ladder from 'fluentui-emoji/icons/flat/ladder.svg';
import Paintbrush from 'fluentui-emoji/icons/flat/paintbrush.svg';
import Scissors from 'fluentui-emoji/icons/flat/scissors.svg';
import Screwdriver from 'fluentui-emoji/icons/flat/screwdriver.svg';
import Ruler from 'fluentui-emoji/icons/flat/straight-ruler.svg';
import Wrench from 'fluentui-emoji/icons/flat/wrench.svg';

export default {
  name: 'Tools',
  items: [
    { name: 'Axe', picture: Axe },
    { name: 'Clamp', picture: Clamp },
    { name: 'Hammer', picture: Hammer },
    { name: 'Ladder', picture: Ladder },
    { name: 'Paintbrush', picture: Paintbrush },
    { name: 'Ruler', picture: Ruler },
    { name: 'Saw', picture: Saw },
    { name: 'Scissors', picture: Scissors },
    { name: 'Screwdriver', picture: Screwdriver },
    { name: 'Wrench', picture: Wrench },
  ],
};
