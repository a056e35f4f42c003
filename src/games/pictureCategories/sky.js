import Rain from 'fluentui-emoji/icons/flat/cloud-with-rain.svg';
import Moon from 'fluentui-emoji/icons/flat/crescent-moon.svg';
import Lightning from 'fluentui-emoji/icons/flat/high-voltage.svg';
import Rainbow from 'fluentui-emoji/icons/flat/rainbow.svg';
import Planet from 'fluentui-emoji/icons/flat/ringed-planet.svg';
import Snowflake from 'fluentui-emoji/icons/flat/snowflake.svg';
import Star from 'fluentui-emoji/icons/flat/star.svg';
import Sun from 'fluentui-emoji/icons/flat/sun.svg';

export default {
  Lightning,
  Moon,
  Planet,
  Rain,
  Rainbow,
  Snowflake,
  Star,
  Sun,
};
