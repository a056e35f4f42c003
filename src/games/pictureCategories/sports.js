import Football from 'fluentui-emoji/icons/flat/american-football.svg';
import Badminton from 'fluentui-emoji/icons/flat/badminton.svg';
import Baseball from 'fluentui-emoji/icons/flat/baseball.svg';
import Basketball from 'fluentui-emoji/icons/flat/basketball.svg';
import Bowling from 'fluentui-emoji/icons/flat/bowling.svg';
import Golf from 'fluentui-emoji/icons/flat/flag-in-hole.svg';
import TableTennis from 'fluentui-emoji/icons/flat/ping-pong.svg';
import Soccer from 'fluentui-emoji/icons/flat/soccer-ball.svg';
import Tennis from 'fluentui-emoji/icons/flat/tennis.svg';
import Volleyball from 'fluentui-emoji/icons/flat/volleyball.svg';

export default {
  name: 'Sports',
  items: [
    { name: 'Badminton', picture: Badminton },
    { name: 'Baseball', picture: Baseball },
    { name: 'Basketball', picture: Basketball },
    { name: 'Bowling', picture: Bowling },
    { name: 'Football', picture: Football },
    { name: 'Golf', picture: Golf },
    { name: 'Soccer', picture: Soccer },
    { name: 'Table tennis', picture: TableTennis },
    { name: 'Tennis', picture: Tennis },
    { name: 'Volleyball', picture: Volleyball },
  ],
};
