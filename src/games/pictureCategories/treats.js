import Juice from 'fluentui-emoji/icons/flat/beverage-box.svg';
import Butter from 'fluentui-emoji/icons/flat/butter.svg';
import Cheese from 'fluentui-emoji/icons/flat/cheese-wedge.svg';
import Chocolate from 'fluentui-emoji/icons/flat/chocolate-bar.svg';
import Soda from 'fluentui-emoji/icons/flat/cup-with-straw.svg';
import Honey from 'fluentui-emoji/icons/flat/honey-pot.svg';
import Coffee from 'fluentui-emoji/icons/flat/hot-beverage.svg';
import IceCream from 'fluentui-emoji/icons/flat/ice-cream.svg';
import Tea from 'fluentui-emoji/icons/flat/teacup-without-handle.svg';

export default {
  Butter,
  Cheese,
  Chocolate,
  Coffee,
  Honey,
  'Ice cream': IceCream,
  Juice,
  Soda,
  Tea,
};
