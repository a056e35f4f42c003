import Coat from 'fluentui-emoji/icons/flat/coat.svg';
import Dress from 'fluentui-emoji/icons/flat/dress.svg';
import Gloves from 'fluentui-emoji/icons/flat/gloves.svg';
import Jeans from 'fluentui-emoji/icons/flat/jeans.svg';
import Necktie from 'fluentui-emoji/icons/flat/necktie.svg';
import Swimsuit from 'fluentui-emoji/icons/flat/one-piece-swimsuit.svg';
import Scarf from 'fluentui-emoji/icons/flat/scarf.svg';
import Shorts from 'fluentui-emoji/icons/flat/shorts.svg';
import Socks from 'fluentui-emoji/icons/flat/socks.svg';
import TShirt from 'fluentui-emoji/icons/flat/t-shirt.svg';

export default {
  Coat,
  Dress,
  Gloves,
  Jeans,
  Necktie,
  Scarf,
  Shorts,
  Socks,
  Swimsuit,
  'T-shirt': TShirt,
};
