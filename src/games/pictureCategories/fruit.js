import Banana from 'fluentui-emoji/icons/flat/banana.svg';
import Cherries from 'fluentui-emoji/icons/flat/cherries.svg';
import Grapes from 'fluentui-emoji/icons/flat/grapes.svg';
import Lemon from 'fluentui-emoji/icons/flat/lemon.svg';
import Peach from 'fluentui-emoji/icons/flat/peach.svg';
import Pear from 'fluentui-emoji/icons/flat/pear.svg';
import Pineapple from 'fluentui-emoji/icons/flat/pineapple.svg';
import Apple from 'fluentui-emoji/icons/flat/red-apple.svg';
import Strawberry from 'fluentui-emoji/icons/flat/strawberry.svg';
import Watermelon from 'fluentui-emoji/icons/flat/watermelon.svg';

export default {
  name: 'Fruit',
  items: [
    { name: 'Apple', picture: Apple },
    { name: 'Banana', picture: Banana },
    { name: 'Cherries', picture: Cherries },
    { name: 'Grapes', picture: Grapes },
    { name: 'Lemon', picture: Lemon },
    { name: 'Peach', picture: Peach },
    { name: 'Pear', picture: Pear },
    { name: 'Pineapple', picture: Pineapple },
    { name: 'Strawberry', picture: Strawberry },
    { name: 'Watermelon', picture: Watermelon },
  ],
};
