import Banjo from 'fluentui-emoji/icons/flat/banjo.svg';
import Bell from 'fluentui-emoji/icons/flat/bell.svg';
import Drum from 'fluentui-emoji/icons/flat/drum.svg';
import Guitar from 'fluentui-emoji/icons/flat/guitar.svg';
import Conga from 'fluentui-emoji/icons/flat/long-drum.svg';
import Piano from 'fluentui-emoji/icons/flat/musical-keyboard.svg';
import Horn from 'fluentui-emoji/icons/flat/postal-horn.svg';
import Saxophone from 'fluentui-emoji/icons/flat/saxophone.svg';
import Trumpet from 'fluentui-emoji/icons/flat/trumpet.svg';
import Violin from 'fluentui-emoji/icons/flat/violin.svg';

export default {
  Banjo,
  Bell,
  Conga,
  Drum,
  Guitar,
  Horn,
  Piano,
  Saxophone,
  Trumpet,
  Violin,
};
