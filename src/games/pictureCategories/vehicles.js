import Airplane from 'fluentui-emoji/icons/flat/airplane.svg';
import Car from 'fluentui-emoji/icons/flat/automobile.svg';
import Bicycle from 'fluentui-emoji/icons/flat/bicycle.svg';
import Bus from 'fluentui-emoji/icons/flat/bus.svg';
import Canoe from 'fluentui-emoji/icons/flat/canoe.svg';
import FireEngine from 'fluentui-emoji/icons/flat/fire-engine.svg';
import Helicopter from 'fluentui-emoji/icons/flat/helicopter.svg';
import Train from 'fluentui-emoji/icons/flat/locomotive.svg';
import Subway from 'fluentui-emoji/icons/flat/metro.svg';
import Sailboat from 'fluentui-emoji/icons/flat/sailboat.svg';
import Ship from 'fluentui-emoji/icons/flat/ship.svg';
import Taxi from 'fluentui-emoji/icons/flat/taxi.svg';

export default {
  Airplane,
  Bicycle,
  Bus,
  Canoe,
  Car,
  'Fire engine': FireEngine,
  Helicopter,
  Sailboat,
  Ship,
  Subway,
  Taxi,
  Train,
};
