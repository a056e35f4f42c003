import Cat from 'fluentui-emoji/icons/flat/cat.svg';
import Cow from 'fluentui-emoji/icons/flat/cow.svg';
import Dog from 'fluentui-emoji/icons/flat/dog.svg';
import Duck from 'fluentui-emoji/icons/flat/duck.svg';
import Elephant from 'fluentui-emoji/icons/flat/elephant.svg';
import Sheep from 'fluentui-emoji/icons/flat/ewe.svg';
import Horse from 'fluentui-emoji/icons/flat/horse.svg';
import Pig from 'fluentui-emoji/icons/flat/pig.svg';
import Rabbit from 'fluentui-emoji/icons/flat/rabbit.svg';
import Turtle from 'fluentui-emoji/icons/flat/turtle.svg';

export default {
  name: 'Animals',
  items: [
    { name: 'Cat', picture: Cat },
    { name: 'Cow', picture: Cow },
    { name: 'Dog', picture: Dog },
    { name: 'Duck', picture: Duck },
    { name: 'Elephant', picture: Elephant },
    { name: 'Horse', picture: Horse },
    { name: 'Pig', picture: Pig },
    { name: 'Rabbit', picture: Rabbit },
    { name: 'Sheep', picture: Sheep },
    { name: 'Turtle', picture: Turtle },
  ],
};
