import Football from 'fluentui-emoji/icons/flat/american-football.svg';
import Baseball from 'fluentui-emoji/icons/flat/baseball.svg';
import Basketball from 'fluentui-emoji/icons/flat/basketball.svg';
import Bowling from 'fluentui-emoji/icons/flat/bowling.svg';
import Golf from 'fluentui-emoji/icons/flat/flag-in-hole.svg';
import IceSkate from 'fluentui-emoji/icons/flat/ice-skate.svg';
import PingPong from 'fluentui-emoji/icons/flat/ping-pong.svg';
import Sled from 'fluentui-emoji/icons/flat/sled.svg';
import Medal from 'fluentui-emoji/icons/flat/sports-medal.svg';
import Tennis from 'fluentui-emoji/icons/flat/tennis.svg';

export default {
  Baseball,
  Basketball,
  Bowling,
  Football,
  Golf,
  'Ice skate': IceSkate,
  Medal,
  'Ping-pong': PingPong,
  Sled,
  Tennis,
};
