import Fries from 'fluentui-emoji/icons/flat/french-fries.svg';
import Salad from 'fluentui-emoji/icons/flat/green-salad.svg';
import Hamburger from 'fluentui-emoji/icons/flat/hamburger.svg';
import HotDog from 'fluentui-emoji/icons/flat/hot-dog.svg';
import Pizza from 'fluentui-emoji/icons/flat/pizza.svg';
import Stew from 'fluentui-emoji/icons/flat/pot-of-food.svg';
import Spaghetti from 'fluentui-emoji/icons/flat/spaghetti.svg';
import Taco from 'fluentui-emoji/icons/flat/taco.svg';

export default {
  Fries,
  Hamburger,
  'Hot dog': HotDog,
  Pizza,
  Salad,
  Spaghetti,
  Stew,
  Taco,
};
