import Coat from 'fluentui-emoji/icons/flat/coat.svg';
import Dress from 'fluentui-emoji/icons/flat/dress.svg';
import Gloves from 'fluentui-emoji/icons/flat/gloves.svg';
import Jeans from 'fluentui-emoji/icons/flat/jeans.svg';
import Necktie from 'fluentui-emoji/icons/flat/necktie.svg';
import Scarf from 'fluentui-emoji/icons/flat/scarf.svg';
import Socks from 'fluentui-emoji/icons/flat/socks.svg';
import Shirt from 'fluentui-emoji/icons/flat/t-shirt.svg';
import Blouse from 'fluentui-emoji/icons/flat/womans-clothes.svg';
import Hat from 'fluentui-emoji/icons/flat/womans-hat.svg';

export default {
  name: 'Clothes',
  items: [
    { name: 'Blouse', picture: Blouse },
    { name: 'Coat', picture: Coat },
    { name: 'Dress', picture: Dress },
    { name: 'Gloves', picture: Gloves },
    { name: 'Hat', picture: Hat },
    { name: 'Jeans', picture: Jeans },
    { name: 'Necktie', picture: Necktie },
    { name: 'Scarf', picture: Scarf },
    { name: 'Shirt', picture: Shirt },
    { name: 'Socks', picture: Socks },
  ],
};
