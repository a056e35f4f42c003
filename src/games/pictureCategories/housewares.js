import Bathtub from 'fluentui-emoji/icons/flat/bathtub.svg';
import Broom from 'fluentui-emoji/icons/flat/broom.svg';
import FryingPan from 'fluentui-emoji/icons/flat/cooking.svg';
import Knife from 'fluentui-emoji/icons/flat/kitchen-knife.svg';
import Razor from 'fluentui-emoji/icons/flat/razor.svg';
import Soap from 'fluentui-emoji/icons/flat/soap.svg';
import Sponge from 'fluentui-emoji/icons/flat/sponge.svg';
import Spoon from 'fluentui-emoji/icons/flat/spoon.svg';
import Teapot from 'fluentui-emoji/icons/flat/teapot.svg';
import Toothbrush from 'fluentui-emoji/icons/flat/toothbrush.svg';

export default {
  Bathtub,
  Broom,
  'Frying pan': FryingPan,
  Knife,
  Razor,
  Soap,
  Sponge,
  Spoon,
  Teapot,
  Toothbrush,
};
