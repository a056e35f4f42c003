import Baguette from 'fluentui-emoji/icons/flat/baguette-bread.svg';
import Bread from 'fluentui-emoji/icons/flat/bread.svg';
import Cookie from 'fluentui-emoji/icons/flat/cookie.svg';
import Croissant from 'fluentui-emoji/icons/flat/croissant.svg';
import Cupcake from 'fluentui-emoji/icons/flat/cupcake.svg';
import Doughnut from 'fluentui-emoji/icons/flat/doughnut.svg';
import Pie from 'fluentui-emoji/icons/flat/pie.svg';
import Cake from 'fluentui-emoji/icons/flat/shortcake.svg';

export default {
  Baguette,
  Bread,
  Cake,
  Cookie,
  Croissant,
  Cupcake,
  Doughnut,
  Pie,
};
