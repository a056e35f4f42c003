import AlarmClock from 'fluentui-emoji/icons/flat/alarm-clock.svg';
import Bed from 'fluentui-emoji/icons/flat/bed.svg';
import Candle from 'fluentui-emoji/icons/flat/candle.svg';
import Chair from 'fluentui-emoji/icons/flat/chair.svg';
import Sofa from 'fluentui-emoji/icons/flat/couch-and-lamp.svg';
import Door from 'fluentui-emoji/icons/flat/door.svg';
import Key from 'fluentui-emoji/icons/flat/key.svg';
import LightBulb from 'fluentui-emoji/icons/flat/light-bulb.svg';
import Television from 'fluentui-emoji/icons/flat/television.svg';

export default {
  'Alarm clock': AlarmClock,
  Bed,
  Candle,
  Chair,
  Door,
  Key,
  'Light bulb': LightBulb,
  Sofa,
  Television,
};
